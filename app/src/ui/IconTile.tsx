import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './Icon.tsx';
import { makeStyles } from './theme/makeStyles.ts';
import type { Tone } from './theme/themes.ts';

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square, which leads a row or a tile. */
export function IconTile({ icon, tone = 'action', size = 40 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Icon icon={icon} tone={tone} size={size * 0.55} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
}));
