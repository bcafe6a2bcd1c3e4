import { Badge } from '#ui/Badge.tsx';
import { Icon } from '#ui/Icon.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import type { Airport } from '@checkride/core/airports';
import { distanceNm } from '@checkride/core/geo';
import {
  capitalise,
  formatAge,
  formatReportTime,
  freshnessOf,
  type WeatherReport,
} from '@checkride/core/weather';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  airport: Airport;
  report: WeatherReport;
  now: number;
  /** Leads the line. */
  children?: ReactNode;
}

/** Where a report is from, if not from the field, and how old it is. */
export function ReportHeading({ airport, report, now, children }: Props): ReactNode {
  const { atField, position, icao, kind, issuedAt } = report;
  const freshness = freshnessOf(report, now);
  const isCurrent = freshness === 'current';
  return (
    <>
      {!atField && position && (
        <Row>
          <Icon icon={MapPin} tone="action" size={18} />
          <Text variant="small" strong tone="action" grow>
            Nearest {kind.toUpperCase()}: {icao}, {distanceNm(airport, position).toFixed(1)} NM away
          </Text>
        </Row>
      )}
      <Row wrap gap="md">
        {children}
        <Stack gap="none" style={styles.times}>
          <Text variant="small" strong>
            Issued {formatReportTime(issuedAt, now)}
          </Text>
          <Text variant="small" tone={isCurrent ? 'muted' : 'caution'}>
            {formatAge(issuedAt, now)}
          </Text>
        </Stack>
        {!isCurrent && <Badge tone="caution" icon={TriangleAlert} label={capitalise(freshness)} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ times: { flexGrow: 1, flexShrink: 1 } });
