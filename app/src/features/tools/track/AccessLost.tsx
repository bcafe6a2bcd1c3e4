import type { ReactNode } from 'react';
import { usePorts } from '#ports/usePorts.ts';
import type { Recorder } from '#store/tracks/openRecorder.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAction } from '#ui/useAction.ts';
import { ACCESS_PROBLEMS } from './accessProblems.ts';

interface Props {
  access: keyof typeof ACCESS_PROBLEMS;
  recorder: Recorder;
}

export function AccessLost({ access, recorder }: Props): ReactNode {
  const { openSettings } = usePorts().system;
  const { icon, title } = ACCESS_PROBLEMS[access];
  const open = useAction(async () => openSettings?.(), 'Settings could not be opened.');
  const retry = useAction(recorder.start, 'Recording could not resume.');
  return (
    <Banner
      tone="danger"
      icon={icon}
      title={title}
      message="The flight so far is kept. Change this in settings to carry on, or stop to save it."
    >
      <Row wrap>
        {openSettings && <Button label="Open settings" grow onPress={open.run} />}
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
