import type { Cockpit } from './panelSchema.ts';
import type { Move, Positions } from './procedureSchema.ts';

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
