import type { FilePicker } from '../platform/adapters';

export type PickedText = { fileName: string; byteCount: number } & (
  { status: 'read'; text: string } | { status: 'too_large' | 'not_utf8' }
);

/** Returns `null` if `bytes` is not valid UTF-8. A byte-order mark is dropped. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Resolves to `null` if the user cancels. A file over `maxByteCount` is not read. */
export async function pickTextFile(
  filePicker: FilePicker,
  maxByteCount: number,
): Promise<PickedText | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;
  try {
    const fileDetails = { fileName: file.name, byteCount: file.byteCount };
    if (file.byteCount > maxByteCount) return { ...fileDetails, status: 'too_large' };
    const text = decodeUtf8(await file.readBytes());
    return text === null
      ? { ...fileDetails, status: 'not_utf8' }
      : { ...fileDetails, status: 'read', text };
  } finally {
    file.deleteCopy();
  }
}
