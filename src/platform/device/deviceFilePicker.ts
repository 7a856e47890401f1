import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../adapters';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Android greys out ordinary CSV files under a `text/csv` filter, so every type is accepted.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => file.delete(),
    };
  },
};
