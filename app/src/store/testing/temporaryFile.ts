import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export async function temporaryFile() {
  const folder = await mkdtemp(path.join(tmpdir(), 'checkride-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return path.join(folder, 'store.db');
}
