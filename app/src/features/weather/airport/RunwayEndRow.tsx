import { aircraft } from '#catalog/aircraft.ts';
import { Badge } from '#ui/Badge.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space, touch } from '#ui/theme/tokens.ts';
import type { RunwayEnd } from '@checkride/core/airports';
import { formatDirection, toMagnetic } from '@checkride/core/geo';
import { formatComponent, type EndWind } from '@checkride/core/weather';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const CROSSWIND = { left: 'Left crosswind', right: 'Right crosswind', either: 'Crosswind' };

interface Props {
  end: RunwayEnd;
  wind: EndWind | undefined;
  variation: number;
}

export function RunwayEndRow({ end, wind, variation }: Props): ReactNode {
  const styles = useStyles();
  const { ident, trueHeading, estimated, runway } = end;
  const magnetic = formatDirection(toMagnetic(trueHeading, variation));
  const notes = [
    `${estimated ? 'About ' : ''}${magnetic} magnetic, ${formatDirection(trueHeading)} true`,
    runway.rightTraffic?.includes(ident) && 'Right traffic',
    wind?.worstCase && 'Variable wind: worst case',
  ];
  return (
    <Row gap="md" role="group" aria-label={`Runway ${ident}`}>
      <View style={[styles.plate, wind?.favored && styles.favoredPlate]}>
        <Text mono center tone={wind?.favored ? 'card' : 'text'} maxFontSizeMultiplier={1.2}>
          {ident}
        </Text>
      </View>
      <Stack gap="xs" grow>
        {wind && (
          <View>
            <Text variant="small">
              {Math.round((wind.gust ?? wind).headwindKt) < 0 ? 'Tailwind' : 'Headwind'}{' '}
              {formatComponent(wind, 'headwindKt')}
            </Text>
            <Text variant="small">
              {CROSSWIND[Math.round(wind.peakCrosswindKt) > 0 ? wind.crosswindFrom : 'either']}{' '}
              {formatComponent(wind, 'crosswindKt')}
            </Text>
          </View>
        )}
        <Text variant="caption" tone="muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
        {(wind?.favored || wind?.overDemonstrated) && (
          <Row wrap gap="xs">
            {wind.favored && <Badge tone="action" label="Most headwind" />}
            {wind.overDemonstrated && (
              <Badge
                tone="caution"
                icon={TriangleAlert}
                label={`Over ${aircraft.demonstratedCrosswindKt} kt demonstrated`}
              />
            )}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    alignSelf: 'flex-start',
    minWidth: touch.minimum,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  favoredPlate: { backgroundColor: colors.action },
}));
