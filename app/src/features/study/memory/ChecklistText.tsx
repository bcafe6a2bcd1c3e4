import { branchOpenedBy, type Procedure } from '@checkride/core/drills';
import { Fragment, type ReactNode } from 'react';

import { Card } from '#ui/Card.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

import { StepLine } from './StepLine.tsx';

export function ChecklistText({ procedure }: { procedure: Procedure }): ReactNode {
  return (
    <>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="question">
          {procedure.title}
        </Text>
        <Text tone="muted">{procedure.subtitle}</Text>
      </Stack>
      <Card>
        {procedure.steps.map((step, index) => {
          const branch = branchOpenedBy(procedure, step);
          return (
            <Fragment key={index}>
              {branch && (
                <Text role="heading" aria-level={3} strong tone="action">
                  {branch.condition}
                </Text>
              )}
              <StepLine step={step} />
            </Fragment>
          );
        })}
      </Card>
      {procedure.notes.map((note) => (
        <Text key={note} variant="small" tone="muted">
          {note}
        </Text>
      ))}
      <SourceNote source={procedure.source} />
    </>
  );
}
