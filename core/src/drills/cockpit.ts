import { enclosing, itemAt, type Point } from './geometry.ts';
import type { Cockpit, Control, Panel, Rect } from './panelSchema.ts';
import type { Move, Positions } from './procedureSchema.ts';
import { regionsOf } from './regions.ts';

/** How far from a control a touch may land, in panel units: a thumb, on the whole panel. */
const REACH = 24;

export function restingPositions({ controls }: Cockpit): Positions {
  return Object.fromEntries(controls.map(({ id, rest }) => [id, rest]));
}

function lookUp({ controls }: Cockpit, move: Move) {
  const control = controls.find(({ id }) => id === move.control);
  const position = control?.positions.find(({ id }) => id === move.position);
  if (!control || !position)
    throw new RangeError(`The cockpit has no ${move.control} that goes to ${move.position}`);
  return { control, position };
}

export function applyMove(cockpit: Cockpit, positions: Positions, move: Move): Positions {
  return { ...positions, ...lookUp(cockpit, move).position.sets, [move.control]: move.position };
}

export function describeMove(cockpit: Cockpit, move: Move): string {
  const { control, position } = lookUp(cockpit, move);
  return `${control.name}: ${position.label}`;
}

/** Undefined for a control that is only in the tray. */
export function boxOfControl(panel: Panel, control: Control): Rect | undefined {
  const boxes = regionsOf(panel)
    .filter(({ id }) => control.regions.includes(id))
    .map(({ box }) => box);
  return boxes.length > 0 ? enclosing(boxes) : undefined;
}

export function controlAt({ controls }: Cockpit, panel: Panel, point: Point): Control | undefined {
  return itemAt(controls, (control) => [boxOfControl(panel, control) ?? []].flat(), point, REACH);
}

/** The tray's controls in its order, or all the others. */
export function controlsIn({ controls, tray }: Cockpit, place: 'tray' | 'panel'): Control[] {
  return place === 'tray'
    ? tray.flatMap((id) => controls.filter((control) => control.id === id))
    : controls.filter(({ id }) => !tray.includes(id));
}

/** The part of the panel that holds every drill control. */
export function workingArea({ closeUps, controls }: Cockpit, panel: Panel): Rect {
  return enclosing([
    ...closeUps.map(({ box }) => box),
    ...controls.flatMap((control) => boxOfControl(panel, control) ?? []),
  ]);
}
