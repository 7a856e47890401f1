import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { PlateLink } from '../../components/common/PlateLink';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FlagPickerDialog } from '../../components/dialogs/FlagPickerDialog';
import { FlagIdentity } from '../../components/flags/FlagIdentity';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { LINK_RELATION_LABELS } from '../../constants/labels';
import { DEPENDENCY_FORM_TEXT } from '../../constants/linkAndTestText';
import { describeValidationError, toFieldErrors } from '../../constants/validationMessages';
import { LINK_RELATIONS } from '../../domain/dependencyGraph';
import type { LinkRelation } from '../../domain/dependencyGraph';
import { findPairError, validateDependency } from '../../domain/dependencyRules';
import type { DependencyInput } from '../../domain/dependencyRules';
import { isActiveFlag } from '../../domain/lifecycle';
import { useFlagSnapshot } from '../../hooks/useFlagSnapshot';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { addDependency } from '../../services/dependencyService';
import { selectDependencyGraph, selectScoredFlags } from '../../store/registerSelectors';

interface DependencyFormValues {
  relation: LinkRelation;
  otherFlagId: string;
  note: string;
}

const INITIAL_VALUES: DependencyFormValues = { relation: 'requires', otherFlagId: '', note: '' };

function toDependencyInput(
  flagId: string,
  { relation, otherFlagId, note }: DependencyFormValues,
): DependencyInput {
  return relation === 'requiredBy'
    ? { fromFlagId: otherFlagId, toFlagId: flagId, kind: 'requires', note }
    : { fromFlagId: flagId, toFlagId: otherFlagId, kind: relation, note };
}

export function DependencyFormScreen({ route }: ScreenProps<'DependencyForm'>): ReactNode {
  const context = useServiceContext();
  const flag = useFlagSnapshot(route.params.flagId);
  // A snapshot, or the saved link would show as its own duplicate while the screen slides away.
  const [graph] = useState(() => selectDependencyGraph(context.stores.register.getState()));
  const scoredFlags = useRegister(selectScoredFlags);
  const candidates = useMemo(
    () => scoredFlags.filter((other) => other.flag.id !== flag.id && isActiveFlag(other.flag)),
    [scoredFlags, flag.id],
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useValidatedForm({
    initialValues: INITIAL_VALUES,
    findErrors: (values) =>
      toFieldErrors(validateDependency(graph, toDependencyInput(flag.id, values))),
    save: (values) => addDependency(context, toDependencyInput(flag.id, values)),
  });

  // A refusal shows as soon as the other flag is picked, before any note is typed.
  const otherFlag = graph.flagsById.get(form.values.otherFlagId);
  const refusal = otherFlag && findPairError(graph, toDependencyInput(flag.id, form.values));

  return (
    <FormScreen
      title={DEPENDENCY_FORM_TEXT.title}
      submitLabel={DEPENDENCY_FORM_TEXT.save}
      form={form}
    >
      <FlagIdentity flag={flag} />
      <FieldFrame hint={DEPENDENCY_FORM_TEXT.relationHints[form.values.relation]}>
        <SegmentedControl
          role="radio"
          label={DEPENDENCY_FORM_TEXT.relation}
          options={LINK_RELATIONS}
          optionLabels={LINK_RELATION_LABELS}
          {...form.bindField('relation')}
        />
      </FieldFrame>
      <SelectField
        label={DEPENDENCY_FORM_TEXT.otherFlag}
        valueText={otherFlag?.key ?? null}
        valueVariant="key"
        placeholder={DEPENDENCY_FORM_TEXT.chooseFlag}
        icon="magnify"
        error={refusal ? describeValidationError(refusal) : form.getError('otherFlagId')}
        onPress={() => setIsPickerOpen(true)}
      />
      {refusal?.code === 'dependency_cycle' && <PlateLink topic="dependencyCycle" />}
      <TextField label={DEPENDENCY_FORM_TEXT.note} {...form.bindField('note')} multiline />
      {isPickerOpen && (
        <FlagPickerDialog
          title={DEPENDENCY_FORM_TEXT.chooseFlag}
          candidates={candidates}
          onDismiss={() => setIsPickerOpen(false)}
          onPick={({ id }) => {
            setIsPickerOpen(false);
            form.setValues({ otherFlagId: id });
          }}
        />
      )}
    </FormScreen>
  );
}
