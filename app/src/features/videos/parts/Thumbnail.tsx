import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFileUri } from '#ports/useFileUri.ts';
import { Icon } from '#ui/Icon.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { useTheme } from '#ui/theme/useTheme.ts';

interface Props {
  path: string | null;
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ path, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {path ? <Picture path={path} /> : <Icon icon={Film} tone="muted" size={28} />}
    </View>
  );
}

function Picture({ path }: { path: string }): ReactNode {
  const uri = useFileUri(path).data;
  const opacity = useTheme().imageOpacity;
  return uri ? <Image source={{ uri }} style={[StyleSheet.absoluteFill, { opacity }]} /> : null;
}

const useStyles = makeStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
}));
