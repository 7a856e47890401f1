/** A selector must return a value with a stable identity; see `registerSelectors`. */
import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { FlagListState } from '../store/flagListStore';
import type { RegisterState } from '../store/registerStore';
import type { SelectionState } from '../store/selectionStore';
import type { ToastState } from '../store/toastStore';
import { useServiceContext } from './useServiceContext';

export function useRegister<Value>(selector: (state: RegisterState) => Value): Value {
  return useStore(useServiceContext().stores.register, selector);
}

/** For views that go over every flag. They follow a save one render later, so the save paints first. */
export function useDeferredRegister(): RegisterState {
  return useDeferredValue(useRegister((state) => state));
}

export function useFlagList<Value>(selector: (state: FlagListState) => Value): Value {
  return useStore(useServiceContext().stores.flagList, selector);
}

export function useSelection<Value>(selector: (state: SelectionState) => Value): Value {
  return useStore(useServiceContext().stores.selection, selector);
}

export function useToast<Value>(selector: (state: ToastState) => Value): Value {
  return useStore(useServiceContext().stores.toast, selector);
}
