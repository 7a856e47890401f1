import type { ReactNode } from 'react';

import { FLAG_FIELD_LABELS, PERMANENT_STATE_HINTS } from '../../constants/flagEditorText';
import { PERMANENT_STATE_LABELS } from '../../constants/labels';
import type { PermanentState } from '../../domain/records';
import { ChoiceField } from './ChoiceField';

interface PermanentStateFieldProps {
  options: readonly PermanentState[];
  value: PermanentState;
  error?: string;
  onChange: (value: PermanentState) => void;
}

export function PermanentStateField(props: PermanentStateFieldProps): ReactNode {
  return (
    <ChoiceField
      label={FLAG_FIELD_LABELS.permanentState}
      optionLabels={PERMANENT_STATE_LABELS}
      hint={props.options.includes(props.value) ? PERMANENT_STATE_HINTS[props.value] : undefined}
      {...props}
    />
  );
}
