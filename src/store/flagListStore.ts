import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { EMPTY_FLAG_FILTER } from '../domain/flagFilter';
import type { FlagFilter } from '../domain/flagFilter';
import type { FlagSortOrder } from '../domain/flagSort';

export interface FlagListState {
  filter: FlagFilter;
  sortOrder: FlagSortOrder;
  setFilter: (filter: FlagFilter) => void;
  setSortOrder: (sortOrder: FlagSortOrder) => void;
}

export function createFlagListStore(): StoreApi<FlagListState> {
  return createStore((set) => ({
    filter: EMPTY_FLAG_FILTER,
    sortOrder: 'score',
    setFilter: (filter) => set({ filter }),
    setSortOrder: (sortOrder) => set({ sortOrder }),
  }));
}
