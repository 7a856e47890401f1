import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../../components/common/OptionRow';
import { FlagIdentity } from '../../components/flags/FlagIdentity';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { BRANCH_PATH_LABELS, BRANCH_TEST_STATUS_LABELS } from '../../constants/labels';
import { BRANCH_TEST_FORM_TEXT } from '../../constants/linkAndTestText';
import { toFieldErrors } from '../../constants/validationMessages';
import { BRANCH_TEST_STATUSES } from '../../domain/records';
import { validateNote } from '../../domain/text';
import { useFlagSnapshot } from '../../hooks/useFlagSnapshot';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { saveBranchTest } from '../../services/branchTestService';
import { selectBranchTest } from '../../store/registerSelectors';
import { BRANCH_TEST_APPEARANCE } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { TONE_COLORS } from '../../theme/tokens';

export function BranchTestFormScreen({ route }: ScreenProps<'BranchTestForm'>): ReactNode {
  const { flagId, path } = route.params;
  const context = useServiceContext();
  const flag = useFlagSnapshot(flagId);
  const [initialValues] = useState(() => {
    const storedTest = selectBranchTest(context.stores.register.getState(), flagId, path);
    return { status: storedTest?.status ?? 'none', note: storedTest?.note ?? '' };
  });
  const form = useValidatedForm({
    initialValues,
    findErrors: ({ note }) => toFieldErrors(validateNote(note.trim())),
    save: (values) => saveBranchTest(context, { flagId, path, ...values }),
  });

  return (
    <FormScreen
      title={BRANCH_PATH_LABELS[path]}
      submitLabel={BRANCH_TEST_FORM_TEXT.save}
      form={form}
    >
      <FlagIdentity flag={flag} />
      <View role="radiogroup" aria-label={BRANCH_TEST_FORM_TEXT.status} style={layoutStyles.stack}>
        {BRANCH_TEST_STATUSES.map((status) => (
          <OptionRow
            key={status}
            title={BRANCH_TEST_STATUS_LABELS[status]}
            description={BRANCH_TEST_FORM_TEXT.statusHints[status]}
            icon={BRANCH_TEST_APPEARANCE[status].icon}
            iconColor={TONE_COLORS[BRANCH_TEST_APPEARANCE[status].tone].foreground}
            isSelected={status === form.values.status}
            onPress={() => form.setValues({ status })}
          />
        ))}
      </View>
      <TextField
        label={BRANCH_TEST_FORM_TEXT.note}
        {...form.bindField('note')}
        hint={BRANCH_TEST_FORM_TEXT.noteHint}
        multiline
      />
    </FormScreen>
  );
}
