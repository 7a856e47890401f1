import { sortFlagsByKey } from '../../domain/flagSort';
import { MAX_PACKET_BYTE_COUNT } from '../../domain/packet';
import { parsePacket } from '../../domain/parsePacket';
import type { PacketCheck } from '../../domain/parsePacket';
import type { RegisterRecords } from '../../domain/records';
import { resetScreenStores } from '../../store/appStores';
import { pickTextFile } from '../pickTextFile';
import type { ServiceContext } from '../serviceContext';

export type PickedPacket = PacketCheck & { fileName: string; byteCount: number };

/** Lets the user pick a file and checks it. Resolves to `null` if the user cancels. */
export async function pickPacket({ platform }: ServiceContext): Promise<PickedPacket | null> {
  const file = await pickTextFile(platform.filePicker, MAX_PACKET_BYTE_COUNT);
  if (!file) return null;
  const { fileName, byteCount } = file;
  if (file.status === 'read') return { fileName, byteCount, ...parsePacket(file.text) };
  const defect =
    file.status === 'too_large' ? { code: file.status, byteCount } : { code: file.status };
  return { fileName, byteCount, status: 'refused', defect };
}

/** Replaces every stored record with those of a checked packet, in one transaction. */
export async function restorePacket(
  { repository, stores, enqueueWrite }: ServiceContext,
  { flags, dependencies, branchTests, decisions }: RegisterRecords,
): Promise<void> {
  const records = { flags: sortFlagsByKey(flags), dependencies, branchTests, decisions };
  await enqueueWrite(async () => {
    await repository.replaceRecords(records);
    stores.register.setState(records);
    resetScreenStores(stores);
  });
}
