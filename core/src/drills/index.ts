export type { Procedure } from './procedureSchema.ts';
export { countMemorySteps, type DrillScope } from './routes.ts';
export { describeMove, restingPositions } from './cockpit.ts';
export {
  centreOf,
  enclosing,
  itemAt,
  type Point,
  scaleToFit,
  type Size,
  viewOf,
} from './geometry.ts';
export type {
  CloseUp,
  Cockpit,
  Control,
  Panel,
  Part,
  Pose,
  Rect,
  Region,
  SpriteSheet,
} from './panelSchema.ts';
