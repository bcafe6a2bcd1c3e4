import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { PreviewProps } from '#ports/Camera.ts';

import { closeStream } from './closeStream.ts';
import { fillParent } from './fillParent.ts';
import { record } from './record.ts';

const FACING_MODES = { back: 'environment', front: 'user' };

export function Preview({ facing, onLive, onFault }: PreviewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFault);
  const show = useEffectEvent((stream: MediaStream | null) => {
    if (video.current) video.current.srcObject = stream;
    onLive(stream && { record: (folder, stop) => record(stream, folder, stop) });
  });

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: FACING_MODES[facing], width: 1280, height: 720 },
        audio: true,
      })
      .then((stream) => {
        if (signal.aborted) return closeStream(stream);
        signal.addEventListener('abort', () => closeStream(stream));
        for (const track of stream.getTracks()) {
          const lost = (): void => fail(new Error(`${track.label} was disconnected`));
          track.addEventListener('ended', lost, { signal });
        }
        show(stream);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) fail(error);
      });
    return () => {
      closing.abort();
      show(null);
    };
  }, [facing]);

  return (
    <video
      ref={video}
      aria-label="Camera preview"
      autoPlay
      muted
      playsInline
      // People expect to see themselves as in a mirror. The recording is not flipped.
      style={{ ...fillParent, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}
