export { describeMove, restingPositions } from './cockpit.ts';
export {
  type Cue,
  cuesOf,
  describeStep,
  type Flight,
  fly,
  type Mistake,
  nextCue,
  openMistake,
  startFlight,
} from './flight.ts';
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
export { type DrillScore, type PersonalBest, personalBest } from './personalBest.ts';
export type { Move, Positions, Procedure, Step } from './procedureSchema.ts';
export {
  boxesOf,
  type FindQuestion,
  findQuestions,
  regionAt,
  regionMeant,
  regionsOf,
} from './regions.ts';
export { countMemorySteps, type DrillScope, routesOf } from './routes.ts';
