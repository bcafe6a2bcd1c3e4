export interface AppendRequest {
  path: string;
  content: Uint8Array;
}

interface Appender {
  /** Resolves once the chunk is on disk. Wait for one before sending the next. */
  append: (chunk: Blob) => Promise<void>;
  close: () => void;
}

/**
 * A page's own `createWritable()` keeps nothing until it is closed, so a killed tab would lose the
 * whole recording. Only a worker may write a file in place.
 */
export function openAppender(path: string): Appender {
  const worker = new Worker(new URL('./append.worker', window.location.href));
  let failure: Error | undefined;
  let answer: (() => void) | undefined;

  worker.onmessage = ({ data }: MessageEvent<string | null>) => {
    if (data !== null) failure = new Error(data);
    answer?.();
  };
  worker.onerror = () => {
    failure = new Error('The file writer could not be started');
    answer?.();
  };

  return {
    async append(chunk) {
      // A blob's memory is freed only when the page collects garbage, which blobs do not prompt.
      // Reading it here, and sending the worker a copy, does.
      const content = new Uint8Array(await chunk.arrayBuffer());
      if (!failure) {
        worker.postMessage({ path, content } satisfies AppendRequest);
        await new Promise<void>((resolve) => (answer = resolve));
      }
      if (failure) throw failure;
    },
    close: () => worker.terminate(),
  };
}
