export { api, parseInput } from './api.ts';
export type { AccountCall, CallName, ForumCall, Handlers, Input, Output } from './api.ts';
export { hasBody, pathFields, type Endpoint } from './Endpoint.ts';
export { BOARDS, CERTIFICATES, REPORT_REASONS } from './fields.ts';
export type { Board, MemberCertificate, ReportReason } from './fields.ts';
export { LIMITS } from './limits.ts';
export { LIVE, liveFrameSchema, parseFrame, subscribeFrameSchema } from './live.ts';
export type { LiveFrame, SubscribeFrame } from './live.ts';
export type {
  Account,
  Author,
  Message,
  MessageStatus,
  Post,
  ReportedMessage,
  Thread,
  VisibleMessage,
} from './models.ts';
export { problemSchema, Refusal, type Problem, type Result } from './problems.ts';
export { assertFresh, assertMayPost, isListed, maskMessage, maskPost } from './rules.ts';
export {
  REPORT_KINDS,
  stationReportSchema,
  weatherAnswerSchema,
  weatherParamsSchema,
  weatherQuerySchema,
} from './weather.ts';
export type { AirportReport, ReportKind, StationReport, WeatherAnswer } from './weather.ts';
