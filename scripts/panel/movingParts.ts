import cockpit from '@checkride/content/aircraft/cessna-162/panel/controls.json' with { type: 'json' };
import { centreOf, type Rect, restingPositions } from '@checkride/core/drills';

import { airspeedTape, TAPE } from './g300/airspeedTape.ts';
import { PIXEL, SCREEN } from './g300/screen.ts';
import { boxOf, type DrawnPart } from './layout.ts';
import { magnetoKey } from './magnetoSwitch.ts';
import { knobParts } from './pushPullKnobs.ts';
import { radioDisplays } from './radioStack.ts';
import { eltPressed } from './rightPanel.ts';
import { at, group, layers, type Svg } from './svg.ts';
import { rockerParts } from './switchPlate.ts';

function screenOf(regionId: string): Rect {
  const bezel = boxOf(regionId);
  return { ...SCREEN, x: bezel.x + SCREEN.x, y: bezel.y + SCREEN.y };
}

function airspeedParts(): DrawnPart[] {
  const screen = screenOf('pfd');
  const middle = centreOf(TAPE);
  const box = {
    x: screen.x,
    y: screen.y + TAPE.y * PIXEL,
    width: TAPE.width * PIXEL,
    height: TAPE.height * PIXEL,
  };
  const speeds = cockpit.controls.find(({ id }) => id === 'airspeed')?.positions ?? [];
  return speeds.map(({ id }) => ({
    control: 'airspeed',
    box,
    poses: { [id]: {} },
    picture: group(
      { transform: `scale(${PIXEL})`, fontWeight: 700 },
      at(-middle.x, -middle.y, airspeedTape(Number(id))),
    ),
  }));
}

/** What each master switch powers: POH 162PHUS-04 pp. 3-13 and 3-20. */
function deadDisplays(): DrawnPart[] {
  const avionics = [screenOf('mfd'), ...radioDisplays()];
  const darkWhenOff =
    (control: string) =>
    (box: Rect): DrawnPart => ({ control, box, picture: null, poses: { off: {} } });
  return [
    ...avionics.map(darkWhenOff('avn-master')),
    ...[screenOf('pfd'), ...avionics].map(darkWhenOff('master')),
  ];
}

/** From back to front. */
export function movingParts(): DrawnPart[] {
  return [
    magnetoKey(),
    ...rockerParts(),
    ...knobParts(),
    eltPressed(),
    ...airspeedParts(),
    ...deadDisplays(),
  ];
}

export function partsAtRest(): Svg {
  const resting = restingPositions(cockpit);
  return layers(
    movingParts().map(({ control, box, poses, picture }) => {
      const pose = poses[resting[control] ?? ''];
      if (!pose || !picture) return '';
      const { y = 0, turn = 0, scaleX = 1, scaleY = 1 } = pose;
      const centre = centreOf(box);
      return at(
        centre.x,
        centre.y + y,
        group({ transform: `rotate(${turn}) scale(${scaleX} ${scaleY})` }, picture),
      );
    }),
  );
}
