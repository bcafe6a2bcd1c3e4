import Disc from 'lucide-react-native/icons/disc-3';
import Fan from 'lucide-react-native/icons/fan';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Joystick from 'lucide-react-native/icons/joystick';
import Plane from 'lucide-react-native/icons/plane';
import Zap from 'lucide-react-native/icons/zap';

import type { Glyph } from '#ui/Icon.tsx';

const ICONS: Record<string, Glyph> = {
  limitations: Gauge,
  electrical: Zap,
  'landing-gear-and-brakes': Disc,
  'fuel-systems': Fuel,
  powerplant: Fan,
  'flight-controls': Joystick,
};

export function deckIcon(deckId: string): Glyph {
  return ICONS[deckId] ?? Plane;
}
