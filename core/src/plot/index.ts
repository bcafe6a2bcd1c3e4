export { fitMap, type MapFrame } from './fitMap.ts';
export { axisFor } from './scales.ts';
export { linePath, withoutOverlaps, type Point, type Size } from './shapes.ts';
