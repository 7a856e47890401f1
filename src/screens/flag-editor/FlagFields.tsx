import { memo } from 'react';
import type { ReactNode } from 'react';

import type { FormFields } from '../../hooks/useValidatedForm';
import { CurrentStateFields } from './CurrentStateFields';
import type { FlagFormValues } from './flagFormValues';
import { IdentityFields } from './IdentityFields';
import { OwnershipFields } from './OwnershipFields';
import { PlanFields } from './PlanFields';

interface FlagFieldsProps extends FormFields<FlagFormValues> {
  shouldFocusOwner?: boolean;
}

/** Memoised, so that the steps of a save do not render the whole form again. */
export const FlagFields = memo(function FlagFields({
  shouldFocusOwner,
  ...form
}: FlagFieldsProps): ReactNode {
  return (
    <>
      <IdentityFields form={form} />
      <CurrentStateFields form={form} />
      <OwnershipFields form={form} shouldFocusOwner={shouldFocusOwner} />
      <PlanFields form={form} />
    </>
  );
});
