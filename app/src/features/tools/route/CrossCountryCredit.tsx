import type { Airport } from '@checkride/core/airports';
import { CROSS_COUNTRY_NM, earnsCrossCountry, type Leg } from '@checkride/core/route';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Card } from '#ui/Card.tsx';
import { Icon } from '#ui/Icon.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useNumberFormat } from '../useNumberFormat.ts';

const CERTIFICATES = [
  ['sport', 'Sport'],
  ['private', 'Private'],
] as const;

export function CrossCountryCredit({ legs }: { legs: readonly Leg<Airport>[] }): ReactNode {
  const format = useNumberFormat();
  const farthest = legs.reduce((a, b) => (b.fromOriginNm > a.fromOriginNm ? b : a));
  return (
    <Section title="Cross-country credit">
      <Card>
        {CERTIFICATES.map(([certificate, name]) => {
          const earns = earnsCrossCountry(farthest.fromOriginNm, certificate);
          return (
            <Row key={certificate}>
              <Icon icon={earns ? CircleCheck : CircleX} tone={earns ? 'success' : 'caution'} />
              <Text strong grow>
                {name}: {earns ? 'counts, over' : 'too short, not over'}{' '}
                {CROSS_COUNTRY_NM[certificate]} NM
              </Text>
            </Row>
          );
        })}
        <Text variant="small" tone="muted">
          The farthest stop, {farthest.to.code}, is {format.distance(farthest.fromOriginNm)} from
          the origin in a straight line. Only a landing earns credit. The long solo cross-country
          has further minimums.
        </Text>
        <SourceNote source="14 CFR 61.1(b), 61.109(a), 61.313(a)" />
      </Card>
    </Section>
  );
}
