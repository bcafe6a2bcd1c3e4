import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space } from '#ui/theme/tokens.ts';
import { Touchable } from '#ui/Touchable.tsx';
import { explainReport, type WeatherReport } from '@checkride/core/weather';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupSheet } from './GroupSheet.tsx';

const STARTS_A_LINE = /^(FM\d|TEMPO|BECMG|PROB|RMK)/;
/** The least that a thumb needs. Any more, and the groups no longer read as a report. */
const TARGET = 44;
const GAP = space.xs;

/** A report as it was sent. Each group opens its meaning. */
export function RawReport({ report }: { report: WeatherReport }): ReactNode {
  const styles = useStyles();
  // The sheet keeps the report that it opened on, even if a newer one arrives behind it.
  const [opened, setOpened] = useState<{ report: WeatherReport; index: number }>();
  return (
    <Stack gap="sm">
      <Row
        wrap
        gap="none"
        role="group"
        aria-label={`Raw ${report.kind.toUpperCase()}`}
        style={styles.report}
      >
        {explainReport(report.raw).map(({ text }, index) => (
          <Fragment key={index}>
            {STARTS_A_LINE.test(text) && <View style={styles.lineBreak} />}
            <Touchable
              accessibilityHint="Explains this group"
              style={styles.group}
              onPress={() => setOpened({ report, index })}
            >
              <View style={styles.chip}>
                <Text mono variant="small" center>
                  {text}
                </Text>
              </View>
            </Touchable>
            {/* Unseen, but a report copied from the page needs its spaces. */}
            <Text aria-hidden style={styles.space}>
              {' '}
            </Text>
          </Fragment>
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        Tap any group for its meaning.
      </Text>
      {opened && (
        <GroupSheet
          report={opened.report}
          firstIndex={opened.index}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  report: { margin: -GAP / 2 },
  lineBreak: { width: '100%' },
  space: { width: 0, height: 0, overflow: 'hidden' },
  group: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', padding: GAP / 2 },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
