import type { Airport, AirportDirectory } from '@checkride/core/airports';
import { formatDirection } from '@checkride/core/geo';
import { moveStop, type Leg } from '@checkride/core/route';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '#ui/Card.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { space } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useNumberFormat } from '../useNumberFormat.ts';

/** With less room than this for the airport's name, its buttons move below it. */
const NAME_WIDTH = 120;

interface Props {
  airports: AirportDirectory;
  codes: readonly string[];
  /** Empty while the stops are not yet a route. */
  legs: readonly Leg<Airport>[];
  onChange: (codes: string[]) => void;
}

export function StopList({ airports, codes, legs, onChange }: Props): ReactNode {
  const styles = useStyles();
  const format = useNumberFormat();
  const nameStyle = { flexGrow: 1, flexShrink: 1, flexBasis: NAME_WIDTH * useFontScale() };
  return (
    <Card role="list" aria-label="Stops" style={styles.card}>
      {codes.map((code, index) => {
        const arrival = legs[index - 1];
        const stop = `stop ${index + 1}, ${code},`;
        return (
          <View key={index} role="listitem">
            {arrival && (
              <Row wrap spread gap="none" style={styles.leg}>
                <Text strong tone="action">
                  {format.distance(arrival.distanceNm)}
                </Text>
                <Text variant="small">
                  {formatDirection(arrival.trueCourse)} true ·{' '}
                  {formatDirection(arrival.magneticCourse)} magnetic
                </Text>
              </Row>
            )}
            <Row wrap gap="none" style={styles.stop}>
              <View style={nameStyle}>
                <Text strong>{code}</Text>
                <Text variant="caption" tone="muted" numberOfLines={2}>
                  {airports.find(code)?.name ?? 'Airport not found'}
                </Text>
                {arrival && code !== codes[0] && (
                  <Text variant="caption" tone="muted">
                    {format.distance(arrival.fromOriginNm)} from {codes[0]}
                  </Text>
                )}
              </View>
              <Row gap="none">
                <IconButton
                  icon={ChevronUp}
                  label={`Move ${stop} earlier`}
                  disabled={index === 0}
                  onPress={() => onChange(moveStop(codes, index, -1))}
                />
                <IconButton
                  icon={ChevronDown}
                  label={`Move ${stop} later`}
                  disabled={index === codes.length - 1}
                  onPress={() => onChange(moveStop(codes, index, 1))}
                />
                <IconButton
                  icon={X}
                  label={`Remove ${stop} from the route`}
                  tone="muted"
                  onPress={() => onChange(codes.filter((_, other) => other !== index))}
                />
              </Row>
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  stop: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  leg: {
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.tint,
  },
}));
