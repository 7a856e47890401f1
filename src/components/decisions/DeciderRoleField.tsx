import type { ReactNode } from 'react';

import { DECISION_FORM_TEXT } from '../../constants/decisionText';
import { DECIDER_ROLE_LABELS } from '../../constants/labels';
import { DECIDER_ROLES } from '../../domain/records';
import type { DeciderRole } from '../../domain/records';
import { ChoiceField } from '../forms/ChoiceField';

export function DeciderRoleField(props: {
  value: DeciderRole;
  onChange: (value: DeciderRole) => void;
}): ReactNode {
  return (
    <ChoiceField
      label={DECISION_FORM_TEXT.deciderRole}
      options={DECIDER_ROLES}
      optionLabels={DECIDER_ROLE_LABELS}
      {...props}
    />
  );
}
