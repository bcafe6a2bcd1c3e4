import type { Sharing } from '#ports/Sharing.ts';

import { documents } from './documents.ts';

export const sharing: Sharing = {
  shareText: ({ text, ...file }) => documents.save(file, [text]),

  // expo-print would print the app's own page here, so the document gets a frame of its own.
  print: (html) =>
    new Promise((resolve) => {
      document.getElementById('print-frame')?.remove();
      const frame = document.createElement('iframe');
      frame.id = 'print-frame';
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      frame.srcdoc = html;
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve();
      };
      document.body.append(frame);
    }),
};
