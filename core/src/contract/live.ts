import { z } from 'zod';

import { postSchema } from './models.ts';

export const LIVE = {
  path: '/api/forum/live',
  heartbeatMs: 20_000,
  /** The WebSocket close code for a session that is not, or no longer, valid. */
  signedOutCode: 4401,
} as const;

const sequence = z.number().int().nonnegative();

/** The app's only frame. The token travels here because addresses end up in proxies' logs. */
export const subscribeFrameSchema = z.object({
  token: z.string().regex(/^[!-~]{1,512}$/),
  /** The last `seq` received, to resume after a disconnect. */
  after: sequence.optional(),
});
export type SubscribeFrame = z.infer<typeof subscribeFrameSchema>;

export const liveFrameSchema = z.discriminatedUnion('type', [
  /** Up to date as of `seq`. Unless `resumed`, changes were missed and the app must reload. */
  z.object({ type: z.literal('ready'), seq: sequence, resumed: z.boolean() }),
  /** A message is new or has changed. */
  z.object({ type: z.literal('post'), seq: sequence, post: postSchema }),
  /** The subscriber's own account or block list has changed. */
  z.object({ type: z.literal('account'), seq: sequence }),
  z.object({ type: z.literal('heartbeat'), seq: sequence }),
]);
export type LiveFrame = z.infer<typeof liveFrameSchema>;

export function parseFrame<Frame>(schema: z.ZodType<Frame>, json: string): Frame | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
