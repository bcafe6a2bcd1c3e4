import type { Airport } from '@checkride/core/airports';
import { courseBetween, formatDirection } from '@checkride/core/geo';
import { MINUTE } from '@checkride/core/time';
import { timeEnRoute, type Fix } from '@checkride/core/track';
import type { ReactNode } from 'react';
import { Row } from '#ui/Stack.tsx';
import { useNumberFormat } from '../useNumberFormat.ts';
import { Readout } from './Readout.tsx';

interface Props {
  fix: Fix | null;
  to: Airport | undefined;
  /** What a screen reader calls the airport. */
  name: string;
}

/** Distance, bearing and time from here to an airport. */
export function CourseReadouts({ fix, to, name }: Props): ReactNode {
  const format = useNumberFormat();
  const course = fix && to ? courseBetween(fix, to, fix.t) : null;
  const time = fix && course && timeEnRoute(fix, course.distanceNm);
  return (
    <Row wrap>
      <Readout
        size="minor"
        label={`Distance to ${name}`}
        value={course && format.plain(course.distanceNm, 1)}
        unit="NM"
      />
      <Readout
        size="minor"
        label={`Bearing to ${name}`}
        value={course && formatDirection(course.magneticCourse)}
        unit="magnetic"
      />
      <Readout
        size="minor"
        label={`Time to ${name}`}
        value={time === null ? null : format.plain(Math.ceil(time / MINUTE))}
        unit="min"
      />
    </Row>
  );
}
