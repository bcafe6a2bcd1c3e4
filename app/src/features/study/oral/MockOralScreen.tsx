import type { Certificate } from '@checkride/core/content';
import type { OralLength } from '@checkride/core/oral';
import { formatDate } from '@checkride/core/time';
import { useState, type ReactNode } from 'react';

import { loadOralMaterial } from '#catalog/oralMaterial.ts';
import type { OralRecord } from '#store/orals/oralSettings.ts';
import { startOral, watchOrals } from '#store/orals/orals.ts';
import { chooseCertificate } from '#store/reviews/chooseCertificate.ts';
import { studyGoalSetting } from '#store/reviews/studyGoalSetting.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { CheckRow } from '#ui/CheckRow.tsx';
import { ChoiceGroup, type Choice } from '#ui/ChoiceGroup.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { FieldError } from '#ui/FieldError.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { Position } from '../flashcard/Position.tsx';
import { CertificateChoice } from './CertificateChoice.tsx';
import { useReadAloud } from './useReadAloud.ts';

const LENGTHS: Choice<OralLength>[] = [
  { value: 'short', label: '10 minutes' },
  { value: 'full', label: 'Full length' },
];

const COVERS: Record<OralLength, string> = {
  short: 'About ten questions across preflight preparation, and one emergency.',
  full: 'The whole standard, in an hour or more. Leave and resume whenever you like.',
};

export function MockOralScreen(): ReactNode {
  return <Loaded value={useLiveQuery(watchOrals)}>{(orals) => <Lobby orals={orals} />}</Loaded>;
}

function Lobby({ orals }: { orals: OralRecord[] }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const { confirm } = useDialogs();
  const goal = useSetting(studyGoalSetting);
  const [readAloud, turnReadAloud] = useReadAloud();
  const [tried, setTried] = useState(false);
  const [length, setLength] = useState<OralLength>('short');
  // The choice counts at once, so that Start need not wait for it to be saved.
  const [picked, setPicked] = useState<Certificate>();

  const certificate = picked ?? goal.data?.certificate ?? null;
  const unfinished = orals.find(({ finished }) => !finished);
  const debriefed = orals.filter(({ finished, answers }) => finished && answers.length > 0);
  const open = (oralId: string): void => navigation.navigate('OralSitting', { oralId });

  const choose = useAction((chosen: Certificate) => {
    setPicked(chosen);
    return chooseCertificate(store, chosen);
  }, 'Your certificate could not be saved.');

  const start = useAction(async () => {
    setTried(true);
    if (certificate === null) return;
    const agreed =
      !unfinished?.answers.length ||
      (await confirm({
        title: 'Start a new oral?',
        message: 'The one in progress will end, and keep a debrief of what you have answered.',
        confirmLabel: 'Start',
      }));
    if (agreed)
      open(await startOral(store, await loadOralMaterial(), { certificate, length }, Math.random));
  }, 'The oral could not be started.');

  return (
    <Screen
      footer={
        <Row wrap>
          <Button
            label={unfinished ? 'Start a new oral' : 'Start the oral'}
            variant={unfinished ? 'outlined' : 'filled'}
            busy={start.pending}
            grow
            onPress={start.run}
          />
          {unfinished && <Button label="Resume" grow onPress={() => open(unfinished.id)} />}
        </Row>
      }
    >
      {unfinished ? (
        <Section title="In progress">
          <Card>
            <Text variant="question">{unfinished.route}</Text>
            <Position
              label="Progress"
              index={unfinished.answers.length}
              total={unfinished.questions.length}
            />
          </Card>
        </Section>
      ) : (
        <Text tone="muted">
          The examiner assigns a trip and builds the questions on it. Have paper, a calculator and
          your handbook at hand.
        </Text>
      )}

      <Section title="Your certificate">
        <CertificateChoice value={certificate} onChange={choose.run} />
        {tried && certificate === null && <FieldError message="Choose your certificate first." />}
      </Section>
      <Section title="Length">
        <ChoiceGroup label="Length" choices={LENGTHS} value={length} onChange={setLength} />
        <Text variant="caption" tone="muted">
          {COVERS[length]}
        </Text>
      </Section>
      <ListGroup>
        <CheckRow label="Read questions aloud" checked={readAloud} onChange={turnReadAloud} />
      </ListGroup>

      {debriefed.length > 0 && (
        <Section title="Debriefs">
          <ListGroup>
            {debriefed.map(({ id, route, startedAt, answers }) => (
              <ListRow
                key={id}
                title={route}
                detail={`${answers.filter(({ correct }) => correct).length} of ${answers.length} right · ${formatDate(startedAt)}`}
                onPress={() => open(id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
