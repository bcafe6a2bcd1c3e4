import { useEffect, useRef, type ReactNode } from 'react';

import type { PlayerProps } from '#ports/Camera.ts';

import { fillParent } from './fillParent.ts';
import { findDuration, unload } from './videoElement.ts';

/** A browser may refuse to play before the first tap. Its own Play button is then there. */
const leaveToControls = (): void => undefined;

export function Player({ uri, label, autoPlay, inView, onFault }: PlayerProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const element = video.current;
    if (!element) return;
    element.src = uri;
    return () => unload(element);
  }, [uri]);
  useEffect(() => {
    if (!inView) video.current?.pause();
  }, [inView]);

  async function begin(loaded: HTMLVideoElement): Promise<void> {
    await findDuration(loaded);
    if (autoPlay && inView && loaded.isConnected) await loaded.play();
  }

  return (
    <video
      ref={video}
      aria-label={label}
      controls
      // Share downloads the file under its title; the browser's own button would not.
      controlsList="nodownload"
      playsInline
      onLoadedMetadata={({ currentTarget }) => void begin(currentTarget).catch(leaveToControls)}
      onError={onFault}
      style={fillParent}
    />
  );
}
