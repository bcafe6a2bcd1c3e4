import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { makeStyles } from '../theme/makeStyles.ts';
import { radius, space, touch } from '../theme/tokens.ts';
import { Touchable } from '../Touchable.tsx';
import { MAX_ZOOM } from './camera.ts';

/** The strip that the buttons need, below the picture or beside it. */
export const ZOOM_BUTTONS_DEPTH = touch.minimum + 2 * space.sm;

interface Props {
  zoom: number;
  upright: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
  onReset: () => void;
  onPan: (right: number, down: number) => void;
}

export function ZoomButtons({
  zoom,
  upright,
  onZoomIn,
  onZoomOut,
  onReset,
  onPan,
}: Props): ReactNode {
  const styles = useStyles();
  const [panning, setPanning] = useState(false);
  const reading = `${zoom.toFixed(1)}×`;
  return (
    <View style={[styles.pill, upright && styles.upright]}>
      {panning ? (
        <>
          <IconButton icon={ArrowLeft} label="Look left" onPress={() => onPan(-1, 0)} />
          <IconButton icon={ArrowDown} label="Look down" onPress={() => onPan(0, 1)} />
          <IconButton icon={ArrowUp} label="Look up" onPress={() => onPan(0, -1)} />
          <IconButton icon={ArrowRight} label="Look right" onPress={() => onPan(1, 0)} />
        </>
      ) : (
        <>
          <IconButton icon={Minus} label="Zoom out" disabled={zoom <= 1} onPress={onZoomOut} />
          <Touchable
            aria-label={`Reset zoom, now ${reading}`}
            onPress={onReset}
            style={styles.reading}
          >
            <Text variant="small" mono maxFontSizeMultiplier={1.2}>
              {reading}
            </Text>
          </Touchable>
          <IconButton icon={Plus} label="Zoom in" disabled={zoom >= MAX_ZOOM} onPress={onZoomIn} />
        </>
      )}
      <IconButton
        icon={panning ? ZoomIn : Move}
        label={panning ? 'Show zoom buttons' : 'Show pan buttons'}
        tone="muted"
        onPress={() => setPanning(!panning)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  upright: { flexDirection: 'column-reverse' },
  reading: {
    width: touch.minimum,
    height: touch.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
