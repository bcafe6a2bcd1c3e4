import { SECOND } from '@checkride/core/time';
import { storageLevel } from '@checkride/core/videos';
import { useIsFocused } from '@react-navigation/native';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { exhaustMap, timer } from 'rxjs';

import type { Facing, LiveCamera } from '#ports/Camera.ts';
import { useLoadable } from '#ports/useLoadable.ts';
import { usePorts } from '#ports/usePorts.ts';
import { describeError } from '#ui/describeError.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { column, space, touch } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { ToastHost } from '#ui/toast/ToastHost.tsx';
import { useLandscape } from '#ui/useLandscape.ts';
import { useScreenAwake } from '#ui/useScreenAwake.ts';

import { Elapsed } from './Elapsed.tsx';
import { NoCamera } from './NoCamera.tsx';
import { Shutter } from './Shutter.tsx';
import { StorageWarning } from './StorageWarning.tsx';
import { useRecording } from './useRecording.ts';

/** Notices space that the pilot went away to free, and warns ahead of an automatic stop. */
const STORAGE_CHECK_PERIOD = 10 * SECOND;

interface Props {
  category: string | undefined;
  onRetry: () => void;
}

export function Viewfinder({ category, onRetry }: Props): ReactNode {
  const { camera, files } = usePorts();
  const preview = useLoadable(camera.loadPreview);
  const focused = useIsFocused();
  const landscape = useLandscape();
  const opacity = useTheme().imageOpacity;
  const [facing, setFacing] = useState<Facing>('back');
  const [live, setLive] = useState<LiveCamera | null>(null);
  const [fault, setFault] = useState<string>();
  const { phase, start, stop } = useRecording(category);
  const storage = useLoadable(() =>
    timer(0, STORAGE_CHECK_PERIOD).pipe(exhaustMap(() => storageLevel(files.hasRoomFor))),
  ).data;

  const idle = phase === 'idle';
  const cameraOn = focused || !idle;
  if (live && !cameraOn) setLive(null);
  useScreenAwake(cameraOn);

  if (fault !== undefined && idle) return <NoCamera cause={fault} onRetry={onRetry} />;

  const otherFacing = facing === 'back' ? 'front' : 'back';
  return (
    <View style={[styles.fill, landscape && styles.sideways]}>
      <View style={styles.fill}>
        <View style={[StyleSheet.absoluteFill, { opacity }]}>
          <Loaded value={preview}>
            {(Preview) =>
              cameraOn && (
                <Preview
                  facing={facing}
                  onLive={setLive}
                  onFault={(error) => setFault(describeError(error))}
                />
              )
            }
          </Loaded>
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notices}>
          {phase === 'recording' && <Elapsed />}
          {storage && storage !== 'ample' && <StorageWarning level={storage} />}
        </ScrollView>
        {/* At the foot of the screen, a toast would cover the shutter. */}
        {focused && <ToastHost />}
      </View>
      <View style={[styles.controls, !landscape && styles.sideways]}>
        <View style={styles.slot} />
        <Shutter
          phase={phase}
          disabled={idle && (!live || storage === 'full')}
          onPress={() => (idle && live ? start(live) : stop())}
        />
        <View style={styles.slot}>
          {idle && (
            <IconButton
              icon={SwitchCamera}
              label={`Use the ${otherFacing} camera`}
              tone="text"
              outlined
              onPress={() => setFacing(otherFacing)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  notices: { ...column, gap: space.md, padding: space.md },
  controls: { alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
  slot: { width: touch.minimum, height: touch.minimum },
});
