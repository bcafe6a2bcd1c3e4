import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LiveCamera } from '#ports/Camera.ts';
import { usePorts } from '#ports/usePorts.ts';
import { useStore } from '#store/useStore.ts';
import { recordVideo, type RecordingOutcome } from '#store/videos/recordVideo.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export type Phase = 'idle' | 'recording' | 'finishing';

interface Recording {
  phase: Phase;
  start: (camera: LiveCamera) => void;
  stop: () => void;
}

const NOTHING_KEPT = {
  tooShort: 'That was too short to keep.',
  noRoom: 'There is not enough storage to record.',
};

/** Runs one recording at a time, and goes on to name it. Leaving the screen stops and keeps it. */
export function useRecording(category: string | undefined): Recording {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const store = useStore();
  const ports = usePorts();
  const toast = useToast();
  const [stopper, setStopper] = useState<AbortController | null>(null);
  const [kept, setKept] = useState<RecordingOutcome & { status: 'kept' }>();
  const [exit, setExit] = useState<NavigationAction>();

  const { run, pending } = useAction(async (camera: LiveCamera) => {
    const controller = new AbortController();
    setStopper(controller);
    const outcome = await recordVideo(store, ports, camera, controller.signal);
    if (outcome.status === 'kept') setKept(outcome);
    else toast.show({ message: NOTHING_KEPT[outcome.status] });
  }, 'Recording failed.');

  // The recording lasts as long as this screen holds its stopper.
  useEffect(() => () => stopper?.abort(), [stopper]);
  const stop = (): void => setStopper(null);
  if (stopper && !focused) stop();

  // A phone's camera must stay mounted until it has closed its file.
  usePreventRemove(pending, ({ data }) => {
    setExit(data.action);
    stop();
  });

  const moveOn = useEffectEvent(() => {
    if (kept && (exit || !focused))
      toast.show({ message: 'Recording stopped. It is kept in Videos.' });
    if (exit) navigation.dispatch(exit);
    else if (kept) {
      navigation.replace('SaveVideo', { videoId: kept.videoId, ending: kept.ending, category });
    }
  });
  useEffect(() => {
    if (!pending) moveOn();
  }, [pending]);

  return { phase: pending ? (stopper ? 'recording' : 'finishing') : 'idle', start: run, stop };
}
