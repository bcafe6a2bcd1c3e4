import { debrief, debriefDocument, type ComputedQuestion } from '@checkride/core/oral';
import { dayOf, formatDate } from '@checkride/core/time';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { standards } from '#catalog/standards.ts';
import { usePorts } from '#ports/usePorts.ts';
import type { OralRecord } from '#store/orals/oralSettings.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { ProgressBar } from '#ui/ProgressBar.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useTitle } from '#ui/useTitle.ts';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';

import { Solution } from './Solution.tsx';
import { TaskResultCard } from './TaskResultCard.tsx';

export function DebriefView({ oral }: { oral: OralRecord }): ReactNode {
  const navigation = useAppNavigation();
  const { documents } = usePorts();
  const [worked, setWorked] = useState<ComputedQuestion | null>(null);
  useTitle('Debrief');

  const standard = standards[oral.certificate];
  const { asked, right, unasked, tasks, missedCardIds } = debrief(oral, standard);
  const weak = tasks.filter(({ misses }) => misses.length > 0);
  const sound = tasks.filter(({ misses }) => misses.length === 0);

  const written = () => debriefDocument(oral, standard, oral.startedAt);
  const print = useAction(
    () => documents.print(written().html),
    'The debrief could not be printed.',
  );
  const share = useAction(
    () =>
      documents.save({ name: `mock-oral-${dayOf(oral.startedAt)}.txt`, mimeType: 'text/plain' }, [
        written().text,
      ]),
    'The debrief could not be shared.',
  );

  return (
    <Screen
      footer={
        <Row>
          <IconButton icon={Printer} label="Print" outlined onPress={print.run} />
          <IconButton icon={Share} label="Share" outlined onPress={share.run} />
          {missedCardIds.length > 0 ? (
            <Button
              label="Practice missed cards"
              grow
              onPress={() =>
                navigation.navigate('Practice', {
                  cardIds: missedCardIds,
                  title: 'Missed in the oral',
                })
              }
            />
          ) : (
            <Button label="Done" grow onPress={() => navigation.popTo('MockOral')} />
          )}
        </Row>
      }
    >
      <Card>
        <Stack gap="none">
          <Text role="heading" aria-level={2} variant="title">{`${right} of ${asked} right`}</Text>
          <Text
            variant="small"
            tone="muted"
          >{`${oral.route} · ${formatDate(oral.startedAt)}`}</Text>
        </Stack>
        <ProgressBar label="Answered right" value={right / asked} tone="success" />
        <Text variant="small">
          {unasked > 0 && `Ended early, with ${unasked} not asked. `}
          Your spoken answers now count in your study plan.
        </Text>
      </Card>

      {weak.length > 0 && (
        <Section title="To go over">
          {weak.map((task) => (
            <TaskResultCard key={task.code} task={task} onShowWorking={setWorked} />
          ))}
        </Section>
      )}
      {sound.length > 0 && (
        <Section title="No misses">
          <Card>
            {sound.map(({ code, title, asked: count }) => (
              <FindingRow
                key={code}
                standing="good"
                text={`${code} ${title}: ${count} of ${count}`}
              />
            ))}
          </Card>
        </Section>
      )}
      <SourceNote source={`${standard.name}, ${standard.document}`} />

      {worked && (
        <Sheet title="How it is worked" onClose={() => setWorked(null)}>
          <Solution question={worked} />
        </Sheet>
      )}
    </Screen>
  );
}
