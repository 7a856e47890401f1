import type { FlagFilter } from './flagFilter';
import type { RegisterRecords, Timestamp } from './records';

export const PACKET_SCHEMA_VERSION = 1;

/** In UTF-8 bytes. Export and restore share the limit, so every export can be restored. */
export const MAX_PACKET_BYTE_COUNT = 64 * 1024 * 1024;
export const MAX_PDF_FLAG_COUNT = 5000;

export const PACKET_FORMATS = ['pdf', 'json'] as const;
export type PacketFormat = (typeof PACKET_FORMATS)[number];

export type PacketScope =
  | { kind: 'all' }
  | { kind: 'filter'; filter: FlagFilter }
  | { kind: 'selection'; flagIds: string[] };

export type PacketScopeKind = PacketScope['kind'];

export interface PacketOptions {
  includesLog: boolean;
  /** Applies to the PDF only. */
  includesNotice: boolean;
}

/** The content of a JSON packet. */
export interface JsonPacket extends RegisterRecords {
  schemaVersion: typeof PACKET_SCHEMA_VERSION;
  exportedAt: Timestamp;
}

export function canPrintPacket(flagCount: number): boolean {
  return flagCount <= MAX_PDF_FLAG_COUNT;
}

/** Decisions outlive their flags, so a register with no flags can still hold records. */
export function hasRecords({ flags, decisions }: RegisterRecords): boolean {
  return flags.length > 0 || decisions.length > 0;
}

/** Counts the `storedRecords` whose ID is not in `packetRecords`. */
export function countMissingRecords(
  storedRecords: { id: string }[],
  packetRecords: { id: string }[],
): number {
  const packetIds = new Set(packetRecords.map(({ id }) => id));
  return storedRecords.filter(({ id }) => !packetIds.has(id)).length;
}
