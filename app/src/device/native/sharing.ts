import { printAsync } from 'expo-print';

import type { Sharing } from '#ports/Sharing.ts';

import { documents } from './documents.ts';

export const sharing: Sharing = {
  shareText: ({ text, ...file }) => documents.save(file, [text]),

  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS reports a cancelled print dialog as an error.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
