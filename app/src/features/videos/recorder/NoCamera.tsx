import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';

export function NoCamera({ cause, onRetry }: { cause?: string; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon={CameraOff}
      title="The camera is not available"
      message="Check that this device has a camera and a microphone, and that no call or other app is using them."
      detail={cause}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
