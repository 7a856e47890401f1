import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { EXPIRY_PERIOD_TEXT } from '../../constants/settingsText';
import { toFieldErrors } from '../../constants/validationMessages';
import { validateDefaultExpiryDays } from '../../domain/settings';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { layoutStyles } from '../../theme/layoutStyles';
import { parseWholeNumber } from '../../utils/wholeNumber';

const PRESET_DAY_COUNTS = [30, 90, 180];

interface ExpiryPeriodDialogProps {
  initialDayCount: number;
  onSave: (dayCount: number) => Promise<void>;
  onDismiss: () => void;
}

export function ExpiryPeriodDialog(props: ExpiryPeriodDialogProps): ReactNode {
  const form = useValidatedForm({
    initialValues: { defaultExpiryDays: String(props.initialDayCount) },
    findErrors: ({ defaultExpiryDays }) =>
      toFieldErrors(validateDefaultExpiryDays(parseWholeNumber(defaultExpiryDays))),
    save: ({ defaultExpiryDays }) => props.onSave(parseWholeNumber(defaultExpiryDays)),
  });
  const field = form.bindField('defaultExpiryDays');

  return (
    <FormDialog
      title={EXPIRY_PERIOD_TEXT.title}
      submitLabel={EXPIRY_PERIOD_TEXT.save}
      form={form}
      onDismiss={props.onDismiss}
    >
      <TextField
        label={EXPIRY_PERIOD_TEXT.field}
        hint={EXPIRY_PERIOD_TEXT.fieldHint}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...field}
      />
      <View style={layoutStyles.wrappingRow}>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <ChoiceChip
            key={dayCount}
            label={EXPIRY_PERIOD_TEXT.formatPeriod(dayCount)}
            isSelected={String(dayCount) === field.value}
            onPress={() => field.onChange(String(dayCount))}
          />
        ))}
      </View>
    </FormDialog>
  );
}
