import { useState } from 'react';

import type { Flag } from '../domain/records';
import { getStoredFlag } from '../services/commitChange';
import { useServiceContext } from './useServiceContext';

/** The flag as it was when a form opened, so that the form does not change as it slides away. */
export function useFlagSnapshot(flagId: string): Flag {
  const { stores } = useServiceContext();
  const [flag] = useState(() => getStoredFlag(stores.register.getState(), flagId));
  return flag;
}
