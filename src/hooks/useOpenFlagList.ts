import { EMPTY_FLAG_FILTER } from '../domain/flagFilter';
import type { FlagFilter } from '../domain/flagFilter';
import type { FlagSortOrder } from '../domain/flagSort';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServiceContext } from './useServiceContext';

/** Returns a function that opens the Flag list with only `conditions` applied. */
export function useOpenFlagList(): (
  conditions: Partial<FlagFilter>,
  sortOrder?: FlagSortOrder,
) => void {
  const navigation = useAppNavigation();
  const { stores } = useServiceContext();
  return (conditions, sortOrder = 'score') => {
    stores.flagList.setState({ filter: { ...EMPTY_FLAG_FILTER, ...conditions }, sortOrder });
    navigation.navigate('FlagList');
  };
}
