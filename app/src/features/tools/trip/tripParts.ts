import { workLoading, workNavLog, workRunway, type Trip } from '@checkride/core/trip';
import Compass from 'lucide-react-native/icons/compass';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Scale from 'lucide-react-native/icons/scale';

/** The log comes first, because it gives weight and balance its trip fuel. */
export const TRIP_PARTS = [
  {
    screen: 'TripLog',
    icon: Compass,
    title: 'Navigation log',
    purpose: 'Headings, times and fuel',
    work: workNavLog,
  },
  {
    screen: 'TripLoading',
    icon: Scale,
    title: 'Weight and balance',
    purpose: 'Every limit, and the most fuel',
    work: workLoading,
  },
  {
    screen: 'TripTakeoff',
    icon: PlaneTakeoff,
    title: 'Takeoff',
    purpose: 'Distance against the runway',
    work: (trip: Trip) => workRunway(trip, 'takeoff'),
  },
  {
    screen: 'TripLanding',
    icon: PlaneLanding,
    title: 'Landing',
    purpose: 'Distance against the runway',
    work: (trip: Trip) => workRunway(trip, 'landing'),
  },
] as const;
