import { api, type Post } from '@checkride/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { FieldError } from '#ui/FieldError.tsx';
import { TextField } from '#ui/TextField.tsx';
import { space, typeScale } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';

import { useComposer } from '../compose/useComposer.tsx';

const schema = api.reply.input.pick({ text: true });

interface Props {
  threadId: string;
  onPosted: (post: Post) => void;
}

export function ReplyBox({ threadId, onPosted }: Props): ReactNode {
  const { forum } = usePorts();
  const fontScale = useFontScale();
  const { field, button, notice, termsSheet } = useComposer({
    target: threadId,
    schema,
    post: (draft) => forum.reply({ ...draft, threadId }),
    onPosted,
  });
  const text = field('text');
  // One line while empty, to leave the screen to the thread. Large text gets fewer lines.
  const lines = text.value ? Math.max(4, fontScale) : fontScale;
  const height = lines * typeScale.body.lineHeight + 2 * space.md;

  return (
    <>
      {notice ? <FieldError message={notice} /> : null}
      <TextField
        {...text}
        label="Reply"
        placeholder="Reply"
        hideLabel
        multiline
        style={{ height, minHeight: height }}
        trailing={
          <View style={styles.send}>
            <Button {...button('Send')} />
          </View>
        }
      />
      {termsSheet}
    </>
  );
}

const styles = StyleSheet.create({ send: { alignSelf: 'flex-end', maxWidth: '50%' } });
