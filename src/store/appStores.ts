import type { StoreApi } from 'zustand';

import type { CalendarDate } from '../domain/calendarDate';
import type { Register } from '../domain/records';
import { createFlagListStore } from './flagListStore';
import type { FlagListState } from './flagListStore';
import { createImportPreviewStore } from './importPreviewStore';
import type { ImportPreviewState } from './importPreviewStore';
import { createRegisterStore } from './registerStore';
import type { RegisterState } from './registerStore';
import { createSelectionStore } from './selectionStore';
import type { SelectionState } from './selectionStore';
import { createToastStore } from './toastStore';
import type { ToastState } from './toastStore';

export interface AppStores {
  register: StoreApi<RegisterState>;
  flagList: StoreApi<FlagListState>;
  selection: StoreApi<SelectionState>;
  importPreview: StoreApi<ImportPreviewState>;
  toast: StoreApi<ToastState>;
}

export function createAppStores(register: Register, today: CalendarDate): AppStores {
  return {
    register: createRegisterStore(register, today),
    flagList: createFlagListStore(),
    selection: createSelectionStore(),
    importPreview: createImportPreviewStore(),
    toast: createToastStore(),
  };
}

/** Clears the state that refers to stored records, for when they have all been replaced. */
export function resetScreenStores({ flagList, selection, importPreview }: AppStores): void {
  flagList.setState(flagList.getInitialState());
  selection.setState(selection.getInitialState());
  importPreview.setState(importPreview.getInitialState());
}
