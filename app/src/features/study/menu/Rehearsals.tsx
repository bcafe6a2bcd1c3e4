import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Section } from '#ui/Section.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

const REHEARSALS = [
  {
    screen: 'Drills',
    title: 'Cockpit Drills',
    detail: 'Chair-fly the emergencies',
    icon: Timer,
  },
  {
    screen: 'MockOral',
    title: 'Mock Oral',
    detail: 'An examiner’s trip, task by task',
    icon: MessageQuestion,
  },
  {
    screen: 'ExamDay',
    title: 'Exam Day',
    detail: 'Papers and inspections to check',
    icon: ClipboardCheck,
  },
] as const;

export function Rehearsals(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title="Rehearse the checkride">
      <ListGroup>
        {REHEARSALS.map(({ screen, ...row }) => (
          <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
        ))}
      </ListGroup>
    </Section>
  );
}
