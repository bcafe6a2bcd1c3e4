import type { ComputedQuestion } from '@checkride/core/oral';
import type { ReactNode } from 'react';

import { Section } from '#ui/Section.tsx';
import { FigureTable } from '#ui/worksheet/FigureTable.tsx';
import { LineList } from '#ui/worksheet/LineList.tsx';

interface Props {
  question: ComputedQuestion;
}

/** The figures that the examiner hands over with a question. */
export function Givens({ question: { given, table } }: Props): ReactNode {
  return (
    <>
      {given.length > 0 && <LineList lines={given} />}
      {table && <FigureTable {...table} />}
    </>
  );
}

export function Solution({ question }: Props): ReactNode {
  return (
    <>
      <Section title="Working">
        <LineList lines={question.working} />
      </Section>
      {question.given.length > 0 && (
        <Section title="Given">
          <Givens question={question} />
        </Section>
      )}
    </>
  );
}
