import type { StaticScreenProps } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState, type ReactNode } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { usePorts } from '#ports/usePorts.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { PermissionExplainer } from '#ui/PermissionExplainer.tsx';

import { Darkroom } from '../parts/Darkroom.tsx';
import { NoCamera } from './NoCamera.tsx';
import { Viewfinder } from './Viewfinder.tsx';

const REFUSALS = {
  cameraDenied: { icon: CameraOff, title: 'Camera access is off' },
  microphoneDenied: { icon: MicOff, title: 'Microphone access is off' },
};

/** `category` names the one that the grid was showing, where the new video probably belongs. */
type Props = StaticScreenProps<{ category?: string } | undefined>;

export function RecorderScreen({ route }: Props): ReactNode {
  const { camera } = usePorts();
  const [attempt, setAttempt] = useState(0);
  const asked = useLoadable(() => camera.requestAccess(), String(attempt));
  const retry = (): void => setAttempt(attempt + 1);

  return (
    <Darkroom>
      <Loaded value={asked}>
        {(access) => {
          if (access === 'granted') {
            return <Viewfinder category={route.params?.category} onRetry={retry} />;
          }
          if (access === 'unavailable') return <NoCamera onRetry={retry} />;
          return (
            <PermissionExplainer
              {...REFUSALS[access]}
              message="Recording needs both the camera and the microphone. Your videos stay on this device unless you share them."
              onRetry={retry}
            />
          );
        }}
      </Loaded>
    </Darkroom>
  );
}
