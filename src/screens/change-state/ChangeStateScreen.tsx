import { useState } from 'react';
import type { ReactNode } from 'react';

import { CleanupChecklist } from '../../components/decisions/CleanupChecklist';
import { DeciderRoleField } from '../../components/decisions/DeciderRoleField';
import { ResultingStateNote } from '../../components/decisions/ResultingStateNote';
import { FlagIdentity } from '../../components/flags/FlagIdentity';
import { FormScreen } from '../../components/forms/FormScreen';
import { PermanentStateField } from '../../components/forms/PermanentStateField';
import { RolloutField } from '../../components/forms/RolloutField';
import { TextField } from '../../components/forms/TextField';
import { CHANGE_STATE_TEXT, DECISION_FORM_TEXT } from '../../constants/decisionText';
import { toFieldErrors } from '../../constants/validationMessages';
import { isActiveFlag } from '../../domain/lifecycle';
import { DECIDED_PERMANENT_STATES } from '../../domain/records';
import { applyStateChange, validateStateChange } from '../../domain/stateChange';
import type { StateChangeInput } from '../../domain/stateChange';
import { useFlagSnapshot } from '../../hooks/useFlagSnapshot';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { changeFlagState } from '../../services/flagService';
import { selectLastDeciderRole } from '../../store/registerSelectors';
import { parseWholeNumber } from '../../utils/wholeNumber';
import { TargetStateOptions } from './TargetStateOptions';

const ROLLOUT_PRESETS = [1, 10, 25, 50, 75];

interface StateChangeValues extends Omit<StateChangeInput, 'rolloutPercent'> {
  rolloutPercent: string;
}

function toStateChangeInput(values: StateChangeValues): StateChangeInput {
  return { ...values, rolloutPercent: parseWholeNumber(values.rolloutPercent) };
}

export function ChangeStateScreen({ route }: ScreenProps<'ChangeState'>): ReactNode {
  const context = useServiceContext();
  const flag = useFlagSnapshot(route.params.flagId);
  const today = useRegister((state) => state.today);
  const [initialValues] = useState<StateChangeValues>(() => ({
    target: route.params.target ?? flag.lifecycle,
    rolloutPercent: '',
    permanentState: flag.permanentState,
    rationale: '',
    deciderRole: selectLastDeciderRole(context.stores.register.getState()),
  }));
  const form = useValidatedForm({
    initialValues,
    findErrors: (values) => toFieldErrors(validateStateChange(flag, toStateChangeInput(values))),
    save: (values) => changeFlagState(context, flag.id, toStateChangeInput(values)),
  });

  const input = toStateChangeInput(form.values);
  const isRemoval = input.target === 'removed';
  const isComplete = validateStateChange(flag, input).length === 0;

  const moveFields = (
    <>
      {input.target === 'rolling_out' && (
        <RolloutField presets={ROLLOUT_PRESETS} {...form.bindField('rolloutPercent')} />
      )}
      {input.target === 'cleanup_pending' && isActiveFlag(flag) && (
        <PermanentStateField
          options={DECIDED_PERMANENT_STATES}
          {...form.bindField('permanentState')}
        />
      )}
      {isRemoval && <CleanupChecklist flag={flag} />}
      <TextField
        label={isRemoval ? DECISION_FORM_TEXT.rationale : CHANGE_STATE_TEXT.optionalRationale}
        hint={
          isRemoval
            ? CHANGE_STATE_TEXT.cleanupRationaleHint
            : CHANGE_STATE_TEXT.optionalRationaleHint
        }
        {...form.bindField('rationale')}
        multiline
      />
      {(isRemoval || input.rationale !== '') && (
        <DeciderRoleField {...form.bindField('deciderRole')} />
      )}
    </>
  );

  return (
    <FormScreen
      title={isActiveFlag(flag) ? CHANGE_STATE_TEXT.title : CHANGE_STATE_TEXT.restoreTitle}
      submitLabel={CHANGE_STATE_TEXT.save}
      form={form}
      footerNote={
        isComplete && (
          <ResultingStateNote before={flag} after={applyStateChange(flag, input, today)} />
        )
      }
    >
      <FlagIdentity flag={flag} />
      <TargetStateOptions flag={flag} {...form.bindField('target')} moveFields={moveFields} />
    </FormScreen>
  );
}
