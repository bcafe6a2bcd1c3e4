import cockpit from '../../../content/aircraft/cessna-162/panel/controls.json' with { type: 'json' };
import panel from '../../../content/aircraft/cessna-162/panel/regions.json' with { type: 'json' };
import { centreOf, regionsOf, viewOf, workingArea } from '../../../core/src/drills/index.ts';

export { panel };

export const regionNamed = (name: string) =>
  regionsOf(panel).find((region) => region.name === name);

/** Taps a point of the panel, in a window that is filled with `subject`. */
export async function tapPoint(window, subject, point) {
  const frame = await window.boundingBox();
  const view = viewOf(subject, frame, panel.bounds);
  const scale = frame.width / view.width;
  await window.tap({ position: { x: (point.x - view.x) * scale, y: (point.y - view.y) * scale } });
}

/** Reaches for a control in a drill: on the whole panel, or in the close-up of that name. */
export function reachFor(page, name: string, closeUp?: string) {
  return tapPoint(
    page.getByRole('img', { name: closeUp ? `Close-up: ${closeUp}` : 'The panel' }),
    cockpit.closeUps.find((each) => each.name === closeUp)?.box ?? workingArea(cockpit, panel),
    centreOf(regionNamed(name).box),
  );
}

export const press = (page, name: string) => page.getByRole('button', { name, exact: true }).tap();
