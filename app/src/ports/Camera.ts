import type { ComponentType } from 'react';

export type CameraAccess = 'granted' | 'cameraDenied' | 'microphoneDenied' | 'unavailable';

export type Facing = 'back' | 'front';

/** What a recording left behind. One that failed part of the way has both a file and an error. */
export interface Take {
  path: string | null;
  error?: Error;
}

export interface LiveCamera {
  /** Records into a new file in a `Files` folder, until `stop` fires or the system ends it. */
  record: (folder: string, stop: AbortSignal) => Promise<Take>;
}

export interface PreviewProps {
  facing: Facing;
  /** Gets the camera once it can record, and null while it cannot. */
  onLive: (camera: LiveCamera | null) => void;
  onFault: (error: unknown) => void;
}

export interface PlayerProps {
  uri: string;
  /** What a screen reader calls the video. */
  label: string;
  autoPlay: boolean;
  /** False pauses a video that another screen has covered. */
  inView: boolean;
  onFault: () => void;
}

export interface ClipFacts {
  durationSec: number;
  /** A temporary JPEG, for `Files.keep`. */
  thumbnailUri: string;
}

/** Makes and shows videos. Its two components fill their parent. */
export interface Camera {
  /** Asks for the camera and the microphone, unless the user has already answered. */
  requestAccess: () => Promise<CameraAccess>;
  loadPreview: () => Promise<ComponentType<PreviewProps>>;
  loadPlayer: () => Promise<ComponentType<PlayerProps>>;
  /** Brings into the folder any recording that the app's death left in a temporary place. */
  salvage: (folder: string) => Promise<unknown>;
  /** Rejects if the clip cannot be decoded. */
  inspect: (uri: string) => Promise<ClipFacts>;
}
