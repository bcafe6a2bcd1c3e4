import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';

export function SampleMark(): ReactNode {
  return (
    <Row>
      <Icon icon={FlaskConical} tone="caution" size={16} />
      <Text variant="caption" strong tone="caution" maxFontSizeMultiplier={1.4} grow>
        Sample, not real weather
      </Text>
    </Row>
  );
}
