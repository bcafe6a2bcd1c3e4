import type { ReactNode } from 'react';

import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { ProgressBar } from '#ui/ProgressBar.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

import type { Job } from './useJob.ts';

/** A screen's actions, which give way to a progress bar while their task runs. */
export function JobFooter({ job, children }: { job: Job; children: ReactNode }): ReactNode {
  const { progress, outcome, cancel } = job;
  if (!progress) {
    return (
      <>
        {outcome && <Banner {...outcome} />}
        <Row wrap>{children}</Row>
      </>
    );
  }
  return (
    <Row gap="lg">
      <Stack gap="xs" grow>
        <Text variant="small" role="status">
          {progress.label}…
        </Text>
        <ProgressBar label={progress.label} value={progress.done} />
      </Stack>
      <Button label="Cancel" variant="outlined" onPress={cancel} />
    </Row>
  );
}
