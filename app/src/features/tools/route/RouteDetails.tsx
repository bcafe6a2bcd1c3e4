import type { AirportDirectory } from '@checkride/core/airports';
import { measureRoute } from '@checkride/core/route';
import { DAY } from '@checkride/core/time';
import type { ReactNode } from 'react';
import { useNow } from '#ports/useNow.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useNumberFormat } from '../useNumberFormat.ts';
import { CrossCountryCredit } from './CrossCountryCredit.tsx';
import { RoutePlot } from './RoutePlot.tsx';
import { StopList } from './StopList.tsx';

interface Props {
  airports: AirportDirectory;
  codes: readonly string[];
  /** Why the stops cannot be measured yet. */
  problem: string | null;
  onChange: (codes: string[]) => void;
  onClear: () => void;
}

export function RouteDetails({ airports, codes, problem, onChange, onClear }: Props): ReactNode {
  const format = useNumberFormat();
  const stops = problem ? [] : codes.flatMap((code) => airports.find(code) ?? []);
  const { legs, totalNm } = measureRoute(stops, useNow(DAY));
  return (
    <>
      <Row spread wrap>
        <Text role="status" aria-live="polite" variant="question">
          Total {problem ? '–' : format.distance(totalNm)}
        </Text>
        <Button label="Clear" variant="plain" onPress={onClear} />
      </Row>
      <StopList airports={airports} codes={codes} legs={legs} onChange={onChange} />
      {problem ? (
        <Banner tone={codes.length > 1 ? 'caution' : 'action'} message={problem} />
      ) : (
        <>
          <RoutePlot legs={legs} />
          <CrossCountryCredit legs={legs} />
        </>
      )}
    </>
  );
}
