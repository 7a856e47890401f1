import { EXPORT_TEXT } from '../constants/exportText';
import { exportPacket } from '../services/packet/exportPacket';
import type { ExportRequest } from '../services/packet/exportPacket';
import { useRetryableAction } from './useRetryableAction';
import type { RetryableAction } from './useRetryableAction';
import { useServiceContext } from './useServiceContext';

const FULL_EXPORT_REQUEST: ExportRequest = {
  format: 'json',
  scope: { kind: 'all' },
  options: { includesLog: true, includesNotice: false },
};

/** Writes a JSON packet of all flags and the log, and opens the share sheet. */
export function useFullExport(): RetryableAction<[]> {
  const context = useServiceContext();
  return useRetryableAction(async () => {
    const result = await exportPacket(context, FULL_EXPORT_REQUEST);
    if (result.status === 'written') await context.platform.shareSheet.shareFile(result.file);
    else context.stores.toast.getState().showToast({ tone: 'error', message: result.message });
  }, EXPORT_TEXT.failed);
}
