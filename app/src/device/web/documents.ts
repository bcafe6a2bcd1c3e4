import { getDocumentAsync } from 'expo-document-picker';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { Documents } from '#ports/Documents.ts';

import { toSqlDatabase } from '../toSqlDatabase.ts';
import { download } from './download.ts';

export const documents: Documents = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      read: async (start, length) =>
        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    };
  },

  async save({ name, mimeType }, pieces) {
    // Blobs are held by the browser, outside the page's memory.
    const parts: Blob[] = [];
    for await (const piece of pieces) parts.push(new Blob([piece]));
    download(new Blob(parts, { type: mimeType }), name);
  },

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

  openSqlite: async (bytes) => toSqlDatabase(await deserializeDatabaseAsync(bytes)),
};
