import { useState } from 'react';
import type { ReactNode } from 'react';

import { DeciderRoleField } from '../../components/decisions/DeciderRoleField';
import { ResultingStateNote } from '../../components/decisions/ResultingStateNote';
import { FlagIdentity } from '../../components/flags/FlagIdentity';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { DECISION_FORM_TEXT, DECISION_TYPE_HINTS } from '../../constants/decisionText';
import { DECISION_TYPE_LABELS } from '../../constants/labels';
import { toFieldErrors } from '../../constants/validationMessages';
import {
  applyDecision,
  validateDecision,
  validateDecisionEffect,
} from '../../domain/decisionRules';
import { DECISION_TYPES } from '../../domain/records';
import type { DecisionType } from '../../domain/records';
import { useFlagSnapshot } from '../../hooks/useFlagSnapshot';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { recordDecision } from '../../services/decisionService';
import { DECISION_TYPE_ICONS } from '../../theme/appearance';
import { DecisionEffectFields } from './DecisionEffectFields';
import { createDecisionFormValues, getProposedExpiry, toDecisionInput } from './decisionFormValues';

export function DecisionFormScreen({ route }: ScreenProps<'DecisionForm'>): ReactNode {
  const context = useServiceContext();
  const flag = useFlagSnapshot(route.params.flagId);
  const today = useRegister((state) => state.today);
  const [initialValues] = useState(() =>
    createDecisionFormValues(context.stores.register.getState(), flag),
  );
  const form = useValidatedForm({
    initialValues,
    findErrors: (values) => toFieldErrors(validateDecision(flag, toDecisionInput(values), today)),
    save: async (values) => {
      await recordDecision(context, flag.id, toDecisionInput(values));
      context.stores.toast
        .getState()
        .showToast({ tone: 'success', message: DECISION_FORM_TEXT.saved });
    },
  });

  const input = toDecisionInput(form.values);
  const hasValidEffect = validateDecisionEffect(flag, input, today).length === 0;
  const types = DECISION_TYPES.filter(
    (type) => type !== 'cleanup_done' || flag.lifecycle === 'cleanup_pending',
  );

  function changeType(type: DecisionType): void {
    if (type !== input.type)
      form.setValues({ type, expiresAt: getProposedExpiry(flag, type, today) });
  }

  return (
    <FormScreen
      title={DECISION_FORM_TEXT.title}
      submitLabel={DECISION_FORM_TEXT.save}
      form={form}
      footerNote={
        hasValidEffect && <ResultingStateNote before={flag} after={applyDecision(flag, input)} />
      }
    >
      <FlagIdentity flag={flag} />
      <ChoiceField
        label={DECISION_FORM_TEXT.type}
        options={types}
        optionLabels={DECISION_TYPE_LABELS}
        optionIcons={DECISION_TYPE_ICONS}
        {...form.bindField('type')}
        onChange={changeType}
        hint={DECISION_TYPE_HINTS[input.type]}
      />
      <DecisionEffectFields flag={flag} form={form} />
      <TextField
        label={DECISION_FORM_TEXT.rationale}
        {...form.bindField('rationale')}
        hint={DECISION_FORM_TEXT.rationaleHint}
        multiline
      />
      <DeciderRoleField {...form.bindField('deciderRole')} />
      <DateField
        label={DECISION_FORM_TEXT.decidedAt}
        {...form.bindField('decidedAt')}
        maxDate={today}
      />
    </FormScreen>
  );
}
