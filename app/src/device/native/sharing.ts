import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '#ports/Sharing.ts';

import { safeFileName } from '../safeFileName.ts';

export const sharing: Sharing = {
  async shareText({ name, mimeType, text }) {
    const file = new File(Paths.cache, safeFileName(name));
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS reports a cancelled print dialog as an error.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
