export { fitMap, type MapFrame } from './fitMap.ts';
export { axisFor } from './scales.ts';
export { linePath, withoutOverlaps, type Size } from './shapes.ts';
