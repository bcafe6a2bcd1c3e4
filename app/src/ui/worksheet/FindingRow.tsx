import type { Finding, Standing } from '@checkride/core/worksheet';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { FirstLine } from '../FirstLine.tsx';
import { Icon, type Glyph } from '../Icon.tsx';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import type { Tone } from '../theme/themes.ts';
import { typeScale } from '../theme/tokens.ts';

const LOOKS: Record<Standing, { icon: Glyph; tone: Tone; name: string }> = {
  good: { icon: CircleCheck, tone: 'success', name: 'Good' },
  caution: { icon: TriangleAlert, tone: 'caution', name: 'Caution' },
  bad: { icon: CircleX, tone: 'danger', name: 'Problem' },
};

interface Props extends Finding {
  variant?: 'small' | 'question';
}

export function FindingRow({ standing, text, variant = 'small' }: Props): ReactNode {
  const { icon, tone, name } = LOOKS[standing];
  const isQuiet = standing === 'good' && variant === 'small';
  return (
    <Row>
      <FirstLine of={variant} accessible role="img" aria-label={name}>
        <Icon icon={icon} tone={tone} size={typeScale[variant].fontSize + 3} />
      </FirstLine>
      <Text variant={variant} tone={isQuiet ? 'text' : tone} grow>
        {text}
      </Text>
    </Row>
  );
}
