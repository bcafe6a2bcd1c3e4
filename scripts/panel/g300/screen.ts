import { type Box, element, rect, stroke, type Svg } from '../svg.ts';

/** The lit area, in panel units from the bezel's corner. */
export const SCREEN = { x: 12, y: 11, width: 63, height: 99 };

/** Pages are drawn in the display's own pixels. */
export const WIDTH = 480;
export const PIXEL = SCREEN.width / WIDTH;
export const HEIGHT = SCREEN.height / PIXEL;

export const WHITE = '#f4f6f8';
export const CYAN = '#4fe0f7';
export const MAGENTA = '#f56be6';
export const GREEN = '#2fd45a';
export const YELLOW = '#ffe03a';
export const RED = '#f5302c';

/** A coloured stretch of a scale. */
export type Band = [from: number, to: number, colour: string];

export const dataBox = (box: Box, outline = WHITE): Svg =>
  rect(box, stroke(outline, 1.5, { fill: '#07090d' }));

/** A unit or the last digits, set smaller within a reading. */
export const small = (words: string, fontSize = 15): Svg => element('tspan', { fontSize }, words);
