import { MINUTE } from '@checkride/core/time';

import { safeFileName } from '../safeFileName.ts';

export function download(content: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = safeFileName(name);
  link.click();
  // No event says when the browser has taken the file.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
