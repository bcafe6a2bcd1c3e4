import { Card } from '#ui/Card.tsx';
import { Section } from '#ui/Section.tsx';
import type { Airport } from '@checkride/core/airports';
import { formatFeet } from '@checkride/core/weather';
import type { ReactNode } from 'react';
import { Facts } from './Facts.tsx';

interface Props {
  airport: Airport;
  country: string;
  variation: number;
}

export function FieldSection({ airport, country, variation }: Props): ReactNode {
  const { code, faa, iata, lat, lon, elevationFt, privateUse, frequencies = [] } = airport;
  return (
    <>
      {frequencies.length > 0 && (
        <Section title="Frequencies">
          <Card>
            <Facts
              facts={Object.fromEntries(
                frequencies.map(({ use, mhz }) => [use, mhz.map(formatMhz).join(', ')]),
              )}
            />
          </Card>
        </Section>
      )}
      <Section title="Airport">
        <Card>
          <Facts
            facts={{
              Elevation: `${formatFeet(elevationFt)} MSL`,
              'Magnetic variation': `${Math.abs(variation).toFixed(0)}° ${variation < 0 ? 'W' : 'E'}`,
              Latitude: `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}`,
              Longitude: `${formatAngle(lon)} ${lon < 0 ? 'W' : 'E'}`,
              Codes: [...new Set([code, faa, iata])].filter(Boolean).join(', '),
              Country: country,
              Use: privateUse ? 'Private or military' : null,
            }}
          />
        </Card>
      </Section>
    </>
  );
}

function formatMhz(mhz: number): string {
  return Number.isInteger(mhz) ? mhz.toFixed(1) : String(mhz);
}

/** Degrees and decimal minutes, as in the Chart Supplement. */
function formatAngle(degrees: number): string {
  const hundredths = Math.round(Math.abs(degrees) * 6000);
  return `${Math.floor(hundredths / 6000)}° ${((hundredths % 6000) / 100).toFixed(2).padStart(5, '0')}′`;
}
