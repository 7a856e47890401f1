import { useDeferredValue, useMemo } from 'react';

import type { PacketScope } from '../domain/packet';
import { useFlagList, useSelection } from './useStores';

/** Completes `kind` with the Flag list's filter or the selection. */
export function usePacketScope(kind: PacketScope['kind']): PacketScope {
  const filter = useDeferredValue(useFlagList((state) => state.filter));
  const flagIds = useSelection((state) => state.selectedFlagIds);
  return useMemo(() => {
    if (kind === 'filter') return { kind, filter };
    return kind === 'selection' ? { kind, flagIds } : { kind };
  }, [kind, filter, flagIds]);
}
