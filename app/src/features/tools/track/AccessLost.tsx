import type { ReactNode } from 'react';
import type { Recorder } from '#store/tracks/openRecorder.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { OpenSettingsButton } from '#ui/OpenSettingsButton.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAction } from '#ui/useAction.ts';
import { ACCESS_PROBLEMS } from './accessProblems.ts';

interface Props {
  access: keyof typeof ACCESS_PROBLEMS;
  recorder: Recorder;
}

export function AccessLost({ access, recorder }: Props): ReactNode {
  const { icon, title } = ACCESS_PROBLEMS[access];
  const retry = useAction(recorder.start, 'Recording could not resume.');
  return (
    <Banner
      tone="danger"
      icon={icon}
      title={title}
      message="The flight so far is kept. Change this in settings to carry on, or stop to save it."
    >
      <Row wrap>
        <OpenSettingsButton grow />
        <Button
          label="Try again"
          variant="outlined"
          grow
          busy={retry.pending}
          onPress={retry.run}
        />
      </Row>
    </Banner>
  );
}
