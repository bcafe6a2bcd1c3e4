export {
  boxOfControl,
  controlAt,
  controlsIn,
  describeMove,
  restingPositions,
  workingArea,
} from './cockpit.ts';
export {
  type Cue,
  cuesOf,
  describeStep,
  type Flight,
  fly,
  nameStep,
  nextCue,
  openMistake,
  startFlight,
} from './flight.ts';
export {
  boxAround,
  centreOf,
  enclosing,
  type Point,
  scaleToFit,
  type Size,
  viewOf,
} from './geometry.ts';
export { type Checklist, type ChecklistMark, layOutChecklist } from './layOutChecklist.ts';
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
  boxNearest,
  type FindQuestion,
  findQuestions,
  regionAt,
  regionMeant,
  regionsOf,
} from './regions.ts';
export { branchOpenedBy, countMemorySteps, type DrillScope, routesOf } from './routes.ts';
export { type DrillSummary, summarizeRound, summarizeRun } from './summary.ts';
