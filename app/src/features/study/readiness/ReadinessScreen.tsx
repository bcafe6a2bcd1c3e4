import type { Topic } from '@checkride/core/plan';
import type { ReactNode } from 'react';
import { exhaustMap, Observable, startWith } from 'rxjs';

import { useLoadable } from '#ports/useLoadable.ts';
import { loadReadiness, type ReadinessReport } from '#store/reviews/loadReadiness.ts';
import { useStore } from '#store/useStore.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { OverallRecall } from './OverallRecall.tsx';
import { percent } from './percent.ts';
import { QuizHistory } from './QuizHistory.tsx';
import { TopicBar } from './TopicBar.tsx';

const WEAKEST_SHOWN = 5;

export function ReadinessScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  // Worked out again on each return from practice, while the last report keeps the scroll position.
  const report = useLoadable(() =>
    new Observable((visits) => navigation.addListener('focus', () => visits.next(null))).pipe(
      startWith(null),
      exhaustMap(() => loadReadiness(store)),
    ),
  );
  return <Loaded value={report}>{(data) => <Report report={data} />}</Loaded>;
}

function Report({ report }: { report: ReadinessReport }): ReactNode {
  const navigation = useAppNavigation();
  const { goal, standard, groundTasks, flightAreas, memoryItems, ownCards, weakest } = report;
  const weakestIds = weakest.map(({ card }) => card.id);

  const practiceWeakest = (from: number): void =>
    navigation.navigate('Practice', {
      title: 'Weakest cards',
      cardIds: [...weakestIds.slice(from), ...weakestIds.slice(0, from)],
    });
  const bar = (topic: Topic): ReactNode => (
    <TopicBar
      key={topic.title}
      topic={topic}
      onPress={() =>
        navigation.navigate('Practice', { title: topic.title, cardIds: topic.practiceIds })
      }
    />
  );
  const footer =
    weakest.length > 0 ? (
      <Button label="Practice weakest cards" onPress={() => practiceWeakest(0)} />
    ) : (
      <Button label="Start studying" onPress={() => navigation.replace('Today')} />
    );

  return (
    <Screen footer={footer}>
      <OverallRecall report={report} />
      {goal.certificate === null && (
        <Banner message="Rules that differ for sport and private pilots are left out until you choose.">
          <Button
            label="Choose certificate"
            variant="outlined"
            onPress={() => navigation.navigate('StudyPlan')}
          />
        </Banner>
      )}
      <Section title="Ground tasks">
        <ListGroup>{groundTasks.map(bar)}</ListGroup>
        <SourceNote source={`${standard.name}, ${standard.document}`} />
      </Section>
      <Section title="Flight tasks, by area">
        <ListGroup>
          <TopicBar topic={memoryItems} onPress={() => navigation.navigate('Drills')} />
          {flightAreas.map(bar)}
        </ListGroup>
      </Section>
      {ownCards.total > 0 && (
        <Section title="Your own">
          <ListGroup>{bar(ownCards)}</ListGroup>
        </Section>
      )}
      {weakest.length > 0 && (
        <Section title="Weakest cards">
          <ListGroup>
            {weakest.slice(0, WEAKEST_SHOWN).map(({ card, recall }, index) => (
              <ListRow
                key={card.id}
                title={card.question}
                lines={3}
                detail={`${percent(recall)} expected recall`}
                onPress={() => practiceWeakest(index)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <QuizHistory />
    </Screen>
  );
}
