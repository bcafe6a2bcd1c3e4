import { api, type Board } from '@checkride/core/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { FieldError } from '#ui/FieldError.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { TextField } from '#ui/TextField.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { useComposer } from '../compose/useComposer.tsx';
import { BOARD_DETAILS } from '../labels.ts';
import { WithBoard } from './WithBoard.tsx';

const schema = api.createThread.input.pick({ title: true, text: true });

export function NewThreadScreen({ route }: StaticScreenProps<{ board: string }>): ReactNode {
  return <WithBoard name={route.params.board} content={NewThread} />;
}

function NewThread({ board }: { board: Board }): ReactNode {
  const { forum } = usePorts();
  const navigation = useAppNavigation();
  const { field, button, notice, termsSheet } = useComposer({
    target: board,
    schema,
    post: (draft) => forum.createThread({ ...draft, board }),
    onPosted({ thread }) {
      if (navigation.isFocused()) navigation.replace('Thread', { threadId: thread.id });
    },
  });

  return (
    <Screen
      footer={
        <>
          {notice ? <FieldError message={notice} /> : null}
          <Button {...button('Post')} />
        </>
      }
    >
      <Text variant="overline" tone="muted">
        Posting in {BOARD_DETAILS[board].name}
      </Text>
      <TextField {...field('title')} label="Title" autoFocus />
      <TextField {...field('text')} label="Message" multiline style={styles.message} />
      {termsSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 200 } });
