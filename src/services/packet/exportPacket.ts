import { EXPORT_TEXT } from '../../constants/exportText';
import { MAX_PACKET_BYTE_COUNT, canPrintPacket } from '../../domain/packet';
import type { PacketFormat, PacketOptions, PacketScope } from '../../domain/packet';
import type { PdfPrinter, SharedFile } from '../../platform/adapters';
import { yieldToRenderer } from '../../utils/yieldToRenderer';
import { refreshToday } from '../serviceContext';
import type { ServiceContext } from '../serviceContext';
import { selectPacketRecords } from './packetContents';
import { renderPacketHtml } from './pdf/renderPacketHtml';
import { serializePacketJson } from './serializePacketJson';

export interface ExportRequest {
  format: PacketFormat;
  scope: PacketScope;
  options: PacketOptions;
}

/** A refusal is a result and not an error, because repeating the request cannot succeed. */
export type ExportResult =
  { status: 'written'; file: SharedFile } | { status: 'refused'; message: string };

const FILE_TYPES: Record<PacketFormat, Pick<SharedFile, 'mimeType' | 'uti'>> = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', uti: 'public.json' },
};

const BASE_PRINT_TIMEOUT_MS = 30_000;
const PRINT_TIMEOUT_PER_RECORD_MS = 10;

function printWithTimeout(printer: PdfPrinter, html: string, timeoutMs: number): Promise<string> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Printing exceeded ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([printer.printToFile(html), timeout]).finally(() => clearTimeout(timer));
}

async function writePdfFile(
  { platform, stores }: ServiceContext,
  { scope, options }: ExportRequest,
  fileName: string,
): Promise<ExportResult> {
  const state = stores.register.getState();
  const { flags, decisions } = selectPacketRecords(state, scope, options);
  if (!canPrintPacket(flags.length)) {
    return { status: 'refused', message: EXPORT_TEXT.formatTooManyFlags(flags.length) };
  }
  const printedUri = await printWithTimeout(
    platform.pdfPrinter,
    renderPacketHtml(state, scope, options),
    BASE_PRINT_TIMEOUT_MS + PRINT_TIMEOUT_PER_RECORD_MS * (flags.length + decisions.length),
  );
  const uri = await platform.fileStorage.moveToExportFile(fileName, printedUri);
  return { status: 'written', file: { uri, title: fileName, ...FILE_TYPES.pdf } };
}

async function writeJsonFile(
  { platform, stores }: ServiceContext,
  { scope, options }: ExportRequest,
  fileName: string,
): Promise<ExportResult> {
  const exportedAt = platform.getNow().toISOString();
  const text = serializePacketJson(stores.register.getState(), scope, options, exportedAt);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_PACKET_BYTE_COUNT) {
    return { status: 'refused', message: EXPORT_TEXT.formatTooLarge(byteCount) };
  }
  const uri = await platform.fileStorage.writeExportFile(fileName, text);
  return { status: 'written', file: { uri, title: fileName, ...FILE_TYPES.json } };
}

/** Replaces older exports in the cache with the packet. If it rejects, no file is left. */
export async function exportPacket(
  context: ServiceContext,
  request: ExportRequest,
): Promise<ExportResult> {
  const { fileStorage } = context.platform;
  await yieldToRenderer();
  return context.enqueueFileTask(async () => {
    refreshToday(context);
    const { today } = context.stores.register.getState();
    const fileName = EXPORT_TEXT.formatFileName(request.scope.kind, today, request.format);
    const writeFile = request.format === 'pdf' ? writePdfFile : writeJsonFile;
    fileStorage.clearCachedFiles();
    try {
      return await writeFile(context, request, fileName);
    } catch (error) {
      fileStorage.clearCachedFiles();
      throw error;
    }
  });
}
