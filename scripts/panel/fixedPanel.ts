import { doorPosts, footwells, panelFace, viewOutside } from './cabin.ts';
import { pedals, sticks } from './flightControls.ts';
import { display } from './g300/bezel.ts';
import { flightPage } from './g300/flightPage.ts';
import { mapPage } from './g300/mapPage.ts';
import { magnetoSwitch } from './magnetoSwitch.ts';
import { pedestal } from './pedestal.ts';
import { placards } from './placards.ts';
import { knobMounts } from './pushPullKnobs.ts';
import { radioStack } from './radioStack.ts';
import { rightPanel } from './rightPanel.ts';
import { layers, type Svg } from './svg.ts';
import { switchPlate } from './switchPlate.ts';

/** Everything that no drill moves, from back to front. */
export function fixedPanel(): Svg {
  return layers(
    viewOutside(),
    footwells(),
    pedals(),
    pedestal(),
    panelFace(),
    doorPosts(),
    placards(),
    magnetoSwitch(),
    display('pfd', flightPage()),
    display('mfd', mapPage()),
    switchPlate(),
    radioStack(),
    rightPanel(),
    knobMounts(),
    sticks(),
  );
}
