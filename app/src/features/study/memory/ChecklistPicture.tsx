import { type Checklist, type ChecklistMark, type Rect } from '@checkride/core/drills';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Rect as Box, Text } from 'react-native-svg';

import { fonts } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import type { ZoomState } from '#ui/zoom/ZoomView.tsx';

const CORNER = 8;

/**
 * On a phone an SVG is a bitmap of its layout size, which blurs when scaled. So whenever the zoom
 * comes to rest, the part in view is drawn again at the screen's resolution and laid on top.
 */
export function ChecklistPicture({
  checklist,
  fit,
  zoom,
  visible,
}: { checklist: Checklist } & ZoomState): ReactNode {
  return (
    <>
      <Page checklist={checklist} part={checklist.bounds} scale={fit} />
      {zoom > 1 && (
        <View
          testID="redrawn-checklist"
          style={{
            position: 'absolute',
            width: visible.width * fit * zoom,
            transformOrigin: 'left top',
            transform: [
              { translateX: visible.x * fit },
              { translateY: visible.y * fit },
              { scale: 1 / zoom },
            ],
          }}
        >
          <Page checklist={checklist} part={visible} scale={fit * zoom} />
        </View>
      )}
    </>
  );
}

function Page({
  checklist,
  part,
  scale,
}: {
  checklist: Checklist;
  part: Rect;
  scale: number;
}): ReactNode {
  const { colors } = useTheme();
  const { x, y, width, height } = part;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`}>
      <Box {...checklist.bounds} fill={colors.card} />
      {checklist.marks.map((mark, index) => (
        <Mark key={index} mark={mark} />
      ))}
    </Svg>
  );
}

function Mark({ mark }: { mark: ChecklistMark }): ReactNode {
  const { colors } = useTheme();
  const inks = {
    text: colors.text,
    muted: colors.muted,
    reversed: colors.card,
    condition: colors.action,
  };
  switch (mark.kind) {
    case 'text':
      return (
        <Text
          x={mark.x}
          y={mark.y}
          textAnchor={mark.anchor}
          fontSize={mark.size}
          fontFamily={mark.bold ? fonts.strong : fonts.regular}
          fill={inks[mark.tone]}
        >
          {mark.words}
        </Text>
      );
    case 'leader':
      return (
        <Line
          x1={mark.from}
          x2={mark.to}
          y1={mark.y}
          y2={mark.y}
          stroke={colors.outline}
          strokeDasharray="1 3"
        />
      );
    case 'memory-frame':
      return <Box {...mark.box} rx={CORNER} fill="none" stroke={colors.danger} strokeWidth={2} />;
    case 'memory-tab': {
      const { x, y, width, height } = mark.box;
      const outline = `M${x} ${y + height}V${y + CORNER}Q${x} ${y} ${x + CORNER} ${y}H${x + width}l${-CORNER} ${height}Z`;
      return <Path d={outline} fill={colors.danger} />;
    }
  }
}
