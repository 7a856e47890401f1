import type { ReactNode } from 'react';

import { PlateLink } from '../../components/common/PlateLink';
import { SectionCard } from '../../components/common/SectionCard';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SwitchRow } from '../../components/common/SwitchRow';
import { DateField } from '../../components/forms/DateField';
import { PermanentStateField } from '../../components/forms/PermanentStateField';
import { TextField } from '../../components/forms/TextField';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_EDITOR_TEXT, FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import { addDays } from '../../domain/calendarDate';
import type { CalendarDate } from '../../domain/calendarDate';
import { PERMANENT_STATES } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import type { FormFields } from '../../hooks/useValidatedForm';
import type { FlagFormValues } from './flagFormValues';

export function PlanFields({ form }: { form: FormFields<FlagFormValues> }): ReactNode {
  const today = useRegister((state) => state.today);
  const defaultExpiryDays = useRegister((state) => state.settings.defaultExpiryDays);
  const { values } = form;

  function setCreationDate(createdAt: CalendarDate): void {
    const expiresAt = values.hasDefaultExpiry
      ? addDays(createdAt, defaultExpiryDays)
      : values.expiresAt;
    form.setValues({ createdAt, expiresAt });
  }

  function setExpiryDate(expiresAt: CalendarDate | null): void {
    form.setValues({ expiresAt, hasDefaultExpiry: false });
  }

  // A stored note stays visible with the switch off, because it is still saved and checked.
  const showsNote = values.isKillSwitch || values.killSwitchNote !== '';
  return (
    <>
      <SectionHeading title={FLAG_EDITOR_TEXT.planHeading} isSpaced />
      <DateField
        label={FLAG_FIELD_LABELS.createdAt}
        {...form.bindField('createdAt')}
        maxDate={today}
        onChange={setCreationDate}
      />
      <DateField
        label={FLAG_FIELD_LABELS.expiresAt}
        {...form.bindField('expiresAt')}
        minDate={values.createdAt}
        onChange={setExpiryDate}
        hint={FLAG_EDITOR_TEXT.expiryHint}
        actions={
          values.expiresAt
            ? [{ label: FLAG_EDITOR_TEXT.clearExpiry, onPress: () => setExpiryDate(null) }]
            : []
        }
      />
      <PermanentStateField options={PERMANENT_STATES} {...form.bindField('permanentState')} />
      <SectionCard>
        <SwitchRow
          icon="power"
          title={COMMON_TEXT.killSwitch}
          description={FLAG_EDITOR_TEXT.killSwitchHint}
          {...form.bindField('isKillSwitch')}
        />
      </SectionCard>
      {showsNote && (
        <>
          <TextField
            label={FLAG_FIELD_LABELS.killSwitchNote}
            {...form.bindField('killSwitchNote')}
            hint={FLAG_EDITOR_TEXT.killSwitchNoteHint}
            multiline
          />
          <PlateLink topic="killSwitchNote" />
        </>
      )}
    </>
  );
}
