import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from './Button.tsx';
import { describeError } from './describeError.ts';
import { EmptyState } from './EmptyState.tsx';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Something went wrong"
      message="What you have saved is untouched. If Retry does not help, close the app and open it again."
      detail={describeError(error)}
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
