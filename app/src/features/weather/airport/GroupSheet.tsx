import { Card } from '#ui/Card.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { explainReport, type WeatherReport } from '@checkride/core/weather';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SampleMark } from '../SampleMark.tsx';

const HANDBOOK_SECTIONS = { metar: '24.4', taf: '27.3' };

interface Props {
  report: WeatherReport;
  firstIndex: number;
  onClose: () => void;
}

/** Walks through a report one group at a time, as a student reads it to the examiner. */
export function GroupSheet({ report, firstIndex, onClose }: Props): ReactNode {
  const [index, setIndex] = useState(firstIndex);
  const groups = explainReport(report.raw);
  const { text, explanation } = groups[index] ?? {};
  return (
    <Sheet title={`${report.icao} ${report.kind.toUpperCase()}`} onClose={onClose}>
      <Card aria-live="polite" style={styles.card}>
        <Text mono variant="question" tone="action">
          {text}
        </Text>
        <Text strong>
          {explanation?.meaning ?? 'Free text, or a code that this app does not explain'}
        </Text>
        {explanation?.note !== undefined && (
          <Text variant="small" tone="muted">
            {explanation.note}
          </Text>
        )}
      </Card>
      {report.sample && <SampleMark />}
      <SourceNote
        source={`For the US code, see the Aviation Weather Handbook (FAA-H-8083-28), ${HANDBOOK_SECTIONS[report.kind]}`}
      />
      <Row>
        <IconButton
          outlined
          icon={ChevronLeft}
          label="Previous group"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text tone="muted" center grow>
          {index + 1} of {groups.length}
        </Text>
        <IconButton
          outlined
          icon={ChevronRight}
          label="Next group"
          disabled={index === groups.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Sheet>
  );
}

// Tall enough for nearly every meaning, so that the sheet holds still from one group to the next.
const styles = StyleSheet.create({ card: { minHeight: 200 } });
