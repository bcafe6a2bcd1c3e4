import {
  describeMove,
  describeStep,
  type Flight,
  nextCue,
  openMistake,
  type Procedure,
} from '@checkride/core/drills';
import Check from 'lucide-react-native/icons/circle-check';
import Cross from 'lucide-react-native/icons/circle-x';
import Warning from 'lucide-react-native/icons/triangle-alert';

import { cockpit } from '#catalog/panel.ts';

import type { PromptProps } from './Prompt.tsx';

/** The procedure is named only at the end: knowing which one the situation calls for is the test. */
export function promptFor(procedure: Procedure, flight: Flight): PromptProps {
  const mistake = openMistake(flight);
  if (mistake) {
    const { step, move } = mistake;
    return {
      tone: 'danger',
      icon: Cross,
      lead: move ? `No. You chose ${describeMove(cockpit, move)}` : 'Counted as an error',
      message: `Step ${step.number} is ${describeStep(step)}`,
      detail: step.detail,
    };
  }

  const last = flight.cues[flight.done - 1]?.step;
  if (!last)
    return {
      tone: 'caution',
      icon: Warning,
      lead: 'Emergency. Touch a control or a button below.',
      message: procedure.situation,
    };

  const next = nextCue(flight);
  if (next?.announcement) {
    const skipped = next.skipped.map(({ number }) => number).join(', ');
    return {
      tone: 'caution',
      icon: Warning,
      lead: `Step ${last.number} is right. Now:`,
      message: next.announcement,
      detail: skipped && `Done for you from the checklist: steps ${skipped}.`,
    };
  }
  return {
    tone: 'success',
    icon: Check,
    lead: next ? `Step ${last.number} is right. What comes next?` : `Complete: ${procedure.title}`,
    message: describeStep(last),
    detail: last.note ?? last.detail,
  };
}
