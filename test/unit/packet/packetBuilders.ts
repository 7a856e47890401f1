import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import type { PacketOptions, PacketScope } from '../../../src/domain/packet';
import type { RegisterRecords } from '../../../src/domain/records';
import { EMPTY_REGISTER } from '../../../src/domain/registerChange';
import type { ExportRequest } from '../../../src/services/packet/exportPacket';
import { serializePacketJson } from '../../../src/services/packet/serializePacketJson';
import type { RegisterState } from '../../../src/store/registerStore';

export const ALL_FLAGS: PacketScope = { kind: 'all' };
export const ALL_OPTIONS: PacketOptions = { includesLog: true, includesNotice: true };
export const EXPORTED_AT = '2027-01-10T12:00:00.000Z';
export const JSON_REQUEST: ExportRequest = {
  format: 'json',
  scope: ALL_FLAGS,
  options: ALL_OPTIONS,
};
export const PDF_REQUEST: ExportRequest = { ...JSON_REQUEST, format: 'pdf' };

export function createState(records: Partial<RegisterRecords>): RegisterState {
  return { ...EMPTY_REGISTER, ...records, today: REFERENCE_DATE };
}

/** `records` need not be valid. */
export function createPacketJson(records: Partial<RegisterRecords>) {
  return serializePacketJson(createState(records), ALL_FLAGS, ALL_OPTIONS, EXPORTED_AT);
}
