import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Card } from './Card.tsx';
import { FirstLine } from './FirstLine.tsx';
import { Icon, type Glyph } from './Icon.tsx';
import { Row, Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { space } from './theme/tokens.ts';
import { useTheme } from './theme/useTheme.ts';

const ICONS = { action: Info, success: CircleCheck, caution: TriangleAlert, danger: CircleAlert };

interface Props {
  tone?: keyof typeof ICONS;
  icon?: Glyph;
  title?: string;
  message: string;
  /** What to do about it. */
  children?: ReactNode;
}

export function Banner({ tone = 'action', icon, title, message, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={{ padding: space.md, borderColor: colors[tone] }}>
      <Row gap="md" role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <FirstLine of={title ? 'body' : 'small'}>
          <Icon icon={icon ?? ICONS[tone]} tone={tone} size={20} />
        </FirstLine>
        <Stack gap="none" grow>
          {title ? (
            <Text strong tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
