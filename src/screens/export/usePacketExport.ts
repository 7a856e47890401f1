import { useState } from 'react';

import { EXPORT_TEXT } from '../../constants/exportText';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import type { RetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SharedFile } from '../../platform/adapters';
import { exportPacket } from '../../services/packet/exportPacket';
import type { ExportRequest, ExportResult } from '../../services/packet/exportPacket';

interface PacketExport {
  /** The outcome of the last export, if it was in the requested format. */
  result: ExportResult | null;
  /** Writes the file, then opens the share sheet. */
  writing: RetryableAction<[]>;
  sharing: RetryableAction<[SharedFile]>;
}

export function usePacketExport(request: ExportRequest): PacketExport {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const [lastExport, setLastExport] = useState<(ExportRequest & { result: ExportResult }) | null>(
    null,
  );
  const sharing = useRetryableAction(
    (file: SharedFile) => context.platform.shareSheet.shareFile(file),
    EXPORT_TEXT.shareFailed,
  );
  const writing = useRetryableAction(async () => {
    // An export deletes the previous file, even if it then fails.
    setLastExport(null);
    const result = await exportPacket(context, request);
    setLastExport({ ...request, result });
    if (result.status === 'written' && navigation.isFocused()) sharing.run(result.file);
  }, EXPORT_TEXT.failed);

  const result = lastExport?.format === request.format ? lastExport.result : null;
  return { result, writing, sharing };
}
