import { PACKET_SCHEMA_VERSION } from './packet';
import type { JsonPacket } from './packet';
import type { PacketDefect } from './packetDefect';
import { findIntegrityDefect } from './packetIntegrity';
import { findShapeDefect, isJsonObject } from './packetShape';

export type PacketCheck =
  { status: 'valid'; packet: JsonPacket } | { status: 'refused'; defect: PacketDefect };

/** Unparsable text that is empty or opens an object may once have been a packet. */
const PACKET_START_PATTERN = /^\s*(\{|$)/;

function checkPacketValue(value: unknown): PacketCheck {
  if (!isJsonObject(value) || typeof value.schemaVersion !== 'number') {
    return { status: 'refused', defect: { code: 'foreign' } };
  }
  const { schemaVersion } = value;
  if (schemaVersion > PACKET_SCHEMA_VERSION) {
    return { status: 'refused', defect: { code: 'newer_version', schemaVersion } };
  }
  const shapeDefect = findShapeDefect(value);
  if (shapeDefect) return { status: 'refused', defect: shapeDefect };

  const packet = value as unknown as JsonPacket;
  const defect = findIntegrityDefect(packet);
  return defect ? { status: 'refused', defect } : { status: 'valid', packet };
}

/** Checks the whole of `text` and reports its first defect. No record is changed or dropped. */
export function parsePacket(text: string): PacketCheck {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    const code = PACKET_START_PATTERN.test(text) ? 'truncated' : 'foreign';
    return { status: 'refused', defect: { code } };
  }
  return checkPacketValue(value);
}
