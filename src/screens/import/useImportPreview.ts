import { useStore } from 'zustand';

import { useServiceContext } from '../../hooks/useServiceContext';
import type { ImportPreviewState } from '../../store/importPreviewStore';

export function useImportPreview<Value>(selector: (state: ImportPreviewState) => Value): Value {
  return useStore(useServiceContext().stores.importPreview, selector);
}
