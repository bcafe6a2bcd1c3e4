import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { MINUTE, SECOND } from '@checkride/core/time';

import { readFeed } from './readFeed.ts';
import { SourceBusyError, type WeatherSource } from './WeatherSource.ts';

/** The Aviation Weather Center asks its clients to name themselves. */
const USER_AGENT = 'checkride-study-weather/1.0';
const TOO_MANY_REQUESTS = 429;
const DEFAULT_BACKOFF_MS = 10 * MINUTE;

export interface FeedLimits {
  /** For the whole download. Shorter than the time between polls, so that two never overlap. */
  timeoutMs?: number;
  /** Once unpacked. The real files are 4 and 5 MB. */
  maxBytes?: number;
}

/** Reads the Aviation Weather Center's two cache files from the folder at `folderUrl`. */
export function createFeedSource(
  folderUrl: string,
  { timeoutMs = MINUTE, maxBytes = 80_000_000 }: FeedLimits = {},
): WeatherSource {
  const folder = folderUrl.replace(/\/*$/, '/');
  return {
    sample: false,
    async read(kind, stop) {
      const signal = AbortSignal.any([stop, AbortSignal.timeout(timeoutMs)]);
      const response = await fetch(new URL(`${kind}s.cache.xml.gz`, folder), {
        headers: { 'user-agent': USER_AGENT, 'accept-encoding': 'identity' },
        signal,
      });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw refusal(response);
      }
      const read = (xml: AsyncIterable<Uint8Array>) => readFeed(kind, limit(xml, maxBytes));
      // Some web servers label any .gz file as gzip-encoded, and then fetch has unpacked it.
      const reports = response.headers.has('content-encoding')
        ? await read(response.body)
        : await pipeline(response.body, createGunzip(), read, { signal });
      if (reports.length === 0) throw new Error('The weather feed holds no reports');
      return reports;
    },
  };
}

function refusal({ status, headers }: Response): Error {
  const message = `The weather feed answered ${status}`;
  if (status !== TOO_MANY_REQUESTS) return new Error(message);
  return new SourceBusyError(
    message,
    Number(headers.get('retry-after')) * SECOND || DEFAULT_BACKOFF_MS,
  );
}

async function* limit(chunks: AsyncIterable<Uint8Array>, maxBytes: number) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new Error(`The weather feed is larger than ${maxBytes} bytes`);
    yield chunk;
  }
}
