import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space, touch } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { Touchable } from '#ui/Touchable.tsx';

import type { Phase } from './useRecording.ts';

interface Props {
  phase: Phase;
  disabled: boolean;
  onPress: () => void;
}

/** The round button of a camera, large enough to hit in flight. */
export function Shutter({ phase, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={phase === 'idle' ? 'Start recording' : 'Stop recording'}
      aria-busy={phase === 'finishing'}
      style={styles.ring}
    >
      {phase === 'finishing' ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={styles[phase]} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    width: touch.flight,
    height: touch.flight,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: space.xs,
    borderColor: colors.text,
  },
  idle: {
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  recording: {
    width: '50%',
    height: '50%',
    borderRadius: radius.control,
    backgroundColor: colors.danger,
  },
}));
