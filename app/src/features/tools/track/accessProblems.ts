import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

export const ACCESS_PROBLEMS = {
  denied: {
    icon: MapPinOff,
    title: 'Location permission needed',
    message:
      'Allow this app to use your location. It does so only while you record, and the track stays on this device.',
  },
  switchedOff: {
    icon: LocateOff,
    title: 'Location is switched off',
    message:
      'This device is not providing a position. Turn on Location in its system settings, then try again.',
  },
  approximate: {
    icon: Locate,
    title: 'Precise location needed',
    message:
      'Only an approximate location is available, and it can be miles off. Turn on Precise Location for this app, on a device that has GPS.',
  },
};
