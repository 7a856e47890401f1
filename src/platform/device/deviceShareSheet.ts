import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../adapters';

export const deviceShareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType, uti, title }) =>
    shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title }),
};
