import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { TextField } from '../../components/forms/TextField';
import { FORM_TEXT } from '../../constants/commonText';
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

/** Dismissing it with an unsaved period asks first. */
export function ExpiryPeriodDialog(props: ExpiryPeriodDialogProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useValidatedForm({
    initialValues: { defaultExpiryDays: String(props.initialDayCount) },
    findErrors: ({ defaultExpiryDays }) =>
      toFieldErrors(validateDefaultExpiryDays(parseWholeNumber(defaultExpiryDays))),
    save: ({ defaultExpiryDays }) => props.onSave(parseWholeNumber(defaultExpiryDays)),
  });
  const field = form.bindField('defaultExpiryDays');

  function requestDismiss(): void {
    if (form.isSaving) return;
    if (form.isDirty) setIsConfirmingDiscard(true);
    else props.onDismiss();
  }

  // Both branches return a `DialogFrame`, so the same native dialog stays open.
  if (isConfirmingDiscard) {
    return (
      <DialogFrame
        title={FORM_TEXT.discardTitle}
        dismissLabel={FORM_TEXT.keepEditing}
        onDismiss={() => setIsConfirmingDiscard(false)}
        primaryButton={{ label: FORM_TEXT.discard, variant: 'danger', onPress: props.onDismiss }}
      >
        <AppText color="textSecondary">{FORM_TEXT.discardMessage}</AppText>
      </DialogFrame>
    );
  }
  return (
    <DialogFrame
      title={EXPIRY_PERIOD_TEXT.title}
      onDismiss={requestDismiss}
      primaryButton={{
        label: EXPIRY_PERIOD_TEXT.save,
        onPress: form.submit,
        isPending: form.isSaving,
      }}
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
    </DialogFrame>
  );
}
