import { formatBytes, LOW_STORAGE_BYTES, MIN_STORAGE_BYTES } from '@checkride/core/videos';
import { useState, type ReactNode } from 'react';

import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';

const WARNINGS = {
  low: {
    tone: 'caution',
    title: 'Storage is low',
    message: `Less than ${formatBytes(LOW_STORAGE_BYTES)} is free. Recording stops by itself at ${formatBytes(MIN_STORAGE_BYTES)}.`,
  },
  full: {
    tone: 'danger',
    title: 'Not enough storage to record',
    message: `Less than ${formatBytes(MIN_STORAGE_BYTES)} is free. Delete some videos or other files first.`,
  },
} as const;

/** It lies over the preview, so while recording is still possible it can be put away. */
export function StorageWarning({ level }: { level: keyof typeof WARNINGS }): ReactNode {
  const [dismissed, setDismissed] = useState(false);
  if (level === 'low' && dismissed) return null;
  return (
    <Banner {...WARNINGS[level]}>
      {level === 'low' && (
        <Button label="Got it" variant="outlined" onPress={() => setDismissed(true)} />
      )}
    </Banner>
  );
}
