import cockpit from '@checkride/content/aircraft/cessna-162/panel/controls.json' with { type: 'json' };
import { centreOf, type Rect, restingPositions } from '@checkride/core/drills';

import { airspeedTape, TAPE } from './g300/airspeedTape.ts';
import { coldCarburetor } from './g300/engineBand.ts';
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

/** An area of a display's page, drawn in the page's own pixels, as a part laid over the display. */
function onDisplay(regionId: string, area: Rect, page: Svg): Pick<DrawnPart, 'box' | 'picture'> {
  const screen = screenOf(regionId);
  const middle = centreOf(area);
  return {
    box: {
      x: screen.x + area.x * PIXEL,
      y: screen.y + area.y * PIXEL,
      width: area.width * PIXEL,
      height: area.height * PIXEL,
    },
    picture: group(
      { transform: `scale(${PIXEL})`, fontWeight: 700 },
      at(-middle.x, -middle.y, page),
    ),
  };
}

function airspeedParts(): DrawnPart[] {
  const speeds = cockpit.controls.find(({ id }) => id === 'airspeed')?.positions ?? [];
  return speeds.map(({ id }) => ({
    control: 'airspeed',
    poses: { [id]: {} },
    ...onDisplay('pfd', TAPE, airspeedTape(Number(id))),
  }));
}

/** The reading that the engine roughness drill opens with. */
function coldCarburetorPart(): DrawnPart {
  const { area, picture } = coldCarburetor();
  return {
    control: 'engine-gauges',
    poses: { 'carb-temperature': {} },
    ...onDisplay('mfd', area, picture),
  };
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
    coldCarburetorPart(),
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
