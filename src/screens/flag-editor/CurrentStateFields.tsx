import type { ReactNode } from 'react';

import { SectionHeading } from '../../components/common/SectionHeading';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import type { TextActionProps } from '../../components/common/TextAction';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { TextField } from '../../components/forms/TextField';
import { FLAG_EDITOR_TEXT, FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import { CURRENT_VALUE_LABELS, ENVIRONMENT_LABELS } from '../../constants/labels';
import { CURRENT_VALUES, ENVIRONMENTS } from '../../domain/records';
import {
  deriveCurrentValue,
  deriveRolloutPercent,
  validateRolloutPercent,
} from '../../domain/rollout';
import type { FormFields } from '../../hooks/useValidatedForm';
import { parseWholeNumber } from '../../utils/wholeNumber';
import type { FlagFormValues } from './flagFormValues';

/** The editor never reconciles rollout and current value itself. It offers each way to do so. */
function getRolloutCorrections(form: FormFields<FlagFormValues>): TextActionProps[] {
  if (form.getError('rolloutPercent') === undefined) return [];
  const corrections: TextActionProps[] = [];
  const impliedRollout = deriveRolloutPercent(form.values.currentValue);
  if (impliedRollout !== null) {
    corrections.push({
      label: FLAG_EDITOR_TEXT.formatSetRollout(impliedRollout),
      onPress: () => form.setValues({ rolloutPercent: String(impliedRollout) }),
    });
  }
  const typedRollout = parseWholeNumber(form.values.rolloutPercent);
  if (validateRolloutPercent(typedRollout).length === 0) {
    const currentValue = deriveCurrentValue(typedRollout);
    corrections.push({
      label: FLAG_EDITOR_TEXT.formatSetValue(CURRENT_VALUE_LABELS[currentValue]),
      onPress: () => form.setValues({ currentValue }),
    });
  }
  return corrections;
}

export function CurrentStateFields({ form }: { form: FormFields<FlagFormValues> }): ReactNode {
  return (
    <>
      <SectionHeading title={FLAG_EDITOR_TEXT.stateHeading} isSpaced />
      <SegmentedControl
        role="radio"
        label={FLAG_FIELD_LABELS.currentValue}
        options={CURRENT_VALUES}
        optionLabels={CURRENT_VALUE_LABELS}
        {...form.bindField('currentValue')}
      />
      <TextField
        label={FLAG_FIELD_LABELS.rolloutPercent}
        {...form.bindField('rolloutPercent')}
        actions={getRolloutCorrections(form)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceField
        label={FLAG_FIELD_LABELS.environment}
        options={ENVIRONMENTS}
        optionLabels={ENVIRONMENT_LABELS}
        {...form.bindField('environment')}
      />
    </>
  );
}
