import type { Fix } from '@checkride/core/track';
import type { ReactNode } from 'react';
import { useAirports } from '#ui/airports/useAirports.ts';
import { AirportPanel } from './AirportPanel.tsx';
import { CourseReadouts } from './CourseReadouts.tsx';

export function NearestAirport({ fix }: { fix: Fix | null }): ReactNode {
  const airports = useAirports().data;
  const airport = fix ? airports?.nearest(fix)[0]?.airport : undefined;
  return (
    <AirportPanel title="Nearest airport" airport={airport}>
      <CourseReadouts fix={fix} to={airport} name="the nearest airport" />
    </AirportPanel>
  );
}
