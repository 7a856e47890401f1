import { PACKET_SCHEMA_VERSION } from '../../domain/packet';
import type { JsonPacket, PacketOptions, PacketScope } from '../../domain/packet';
import type { Timestamp } from '../../domain/records';
import type { RegisterState } from '../../store/registerStore';
import { selectPacketRecords } from './packetContents';

export function serializePacketJson(
  state: RegisterState,
  scope: PacketScope,
  options: PacketOptions,
  exportedAt: Timestamp,
): string {
  const { flags, dependencies, branchTests, decisions } = selectPacketRecords(
    state,
    scope,
    options,
  );
  const packet: JsonPacket = {
    schemaVersion: PACKET_SCHEMA_VERSION,
    exportedAt,
    flags,
    dependencies,
    branchTests,
    decisions,
  };
  return JSON.stringify(packet);
}
