import type { ReactNode } from 'react';

import { Banner } from './Banner.tsx';
import { Button } from './Button.tsx';

/** For a form that saves as it is filled in, when that has failed. */
export function UnsavedBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      tone="danger"
      title="Not saved"
      message="Your latest changes will be lost if you leave."
    >
      <Button label="Retry" variant="outlined" onPress={onRetry} />
    </Banner>
  );
}
