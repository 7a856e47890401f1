import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { CleanupChecklist } from '../../components/decisions/CleanupChecklist';
import { DateField } from '../../components/forms/DateField';
import { PermanentStateField } from '../../components/forms/PermanentStateField';
import { RolloutField } from '../../components/forms/RolloutField';
import { DECISION_FORM_TEXT } from '../../constants/decisionText';
import { addDays } from '../../domain/calendarDate';
import { DECIDED_PERMANENT_STATES } from '../../domain/records';
import type { Flag } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import { layoutStyles } from '../../theme/layoutStyles';
import type { DecisionFormValues } from './decisionFormValues';

const ROLLOUT_PRESETS = [0, 10, 25, 50, 100];
const EXTENSION_DAY_COUNTS = [14, 30, 90];

interface DecisionEffectFieldsProps {
  flag: Flag;
  form: ValidatedForm<DecisionFormValues>;
}

function ExpiryExtensionFields({ flag, form }: DecisionEffectFieldsProps): ReactNode {
  const today = useRegister((state) => state.today);
  // Extensions count from today once the flag has expired, so that each one ends in the future.
  const startDate = flag.expiresAt !== null && flag.expiresAt > today ? flag.expiresAt : today;
  return (
    <>
      <DateField
        label={DECISION_FORM_TEXT.newExpiry}
        {...form.bindField('expiresAt')}
        minDate={startDate}
      />
      <View style={layoutStyles.wrappingRow}>
        {EXTENSION_DAY_COUNTS.map((dayCount) => {
          const expiresAt = addDays(startDate, dayCount);
          return (
            <ChoiceChip
              key={dayCount}
              label={DECISION_FORM_TEXT.formatExtension(dayCount)}
              isSelected={expiresAt === form.values.expiresAt}
              onPress={() => form.setValues({ expiresAt })}
            />
          );
        })}
      </View>
    </>
  );
}

/** The flag fields that the chosen decision type changes. */
export function DecisionEffectFields({ flag, form }: DecisionEffectFieldsProps): ReactNode {
  const today = useRegister((state) => state.today);
  switch (form.values.type) {
    case 'rollout_change':
      return <RolloutField presets={ROLLOUT_PRESETS} {...form.bindField('rolloutPercent')} />;
    case 'extend_expiry':
      return <ExpiryExtensionFields flag={flag} form={form} />;
    case 'keep_permanent':
      return (
        <>
          <PermanentStateField
            options={['keep_on', 'keep_off']}
            {...form.bindField('permanentState')}
          />
          <DateField
            label={DECISION_FORM_TEXT.reviewDate}
            {...form.bindField('expiresAt')}
            minDate={today}
          />
        </>
      );
    case 'schedule_cleanup':
      return (
        <PermanentStateField
          options={DECIDED_PERMANENT_STATES}
          {...form.bindField('permanentState')}
        />
      );
    case 'cleanup_done':
      return <CleanupChecklist flag={flag} />;
    case 'other':
      return null;
  }
}
