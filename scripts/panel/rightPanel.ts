import { label, raised, rotaryKnob, screw } from './hardware.ts';
import { atCentreOf, boxNear, type DrawnPart } from './layout.ts';
import { blurred, material } from './materials.ts';
import { at, centred, circle, layers, mirrored, rect, type Svg } from './svg.ts';

const ON_BUTTON = centred(7, 5.6, 1);

export function rightPanel(): Svg {
  return layers(
    atCentreOf(
      'elt',
      raised(centred(37, 11, 1), '#101114'),
      mirrored(screw(16, -3, 1.1), screw(16, 3, 1.1)),
      label(-9.4, 1.3, 'ELT', 3.6),
      raised(ON_BUTTON, material('redKnob'), 0.6),
      label(0, 1, 'ON'),
      at(9, 0, raised(centred(6, 5.6, 1), material('key'), 0.6)),
    ),
    atCentreOf(
      'intercom',
      raised(centred(37, 17, 1.4), '#101114'),
      label(0, -4.8, 'INTERCOM', 2.4),
      rotaryKnob(-10.5, 1.8, 4),
      rotaryKnob(10.5, 1.8, 4),
      circle(0, 2, 2, material('chrome')),
      rect([-0.6, -1.6, 1.2, 4, 0.6], material('shaft')),
    ),
  );
}

export function eltPressed(): DrawnPart {
  return {
    control: 'elt',
    box: boxNear('elt', [0, 0], [18, 16]),
    poses: { on: {} },
    picture: layers(
      blurred('soft', rect(centred(10, 8.5, 2), '#ff3b30')),
      rect(ON_BUTTON, '#ff5a50'),
      label(0, 1, 'ON'),
    ),
  };
}
