import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { toggleItem } from '../utils/collections';

/** The flags picked for Compare or a packet, in the order picked. */
export interface SelectionState {
  selectedFlagIds: string[];
  setSelectedFlagIds: (flagIds: string[]) => void;
  toggleFlagId: (flagId: string) => void;
}

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore((set) => ({
    selectedFlagIds: [],
    setSelectedFlagIds: (selectedFlagIds) => set({ selectedFlagIds }),
    toggleFlagId: (flagId) =>
      set(({ selectedFlagIds }) => ({
        selectedFlagIds: toggleItem(selectedFlagIds, flagId),
      })),
  }));
}
