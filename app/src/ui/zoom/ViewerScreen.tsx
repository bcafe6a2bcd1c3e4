import { type ReactNode, useLayoutEffect } from 'react';

import { Button } from '../Button.tsx';
import type { Glyph } from '../Icon.tsx';
import { IconButton } from '../IconButton.tsx';
import { Screen } from '../Screen.tsx';
import { Row } from '../Stack.tsx';
import { useAppNavigation } from '../useAppNavigation.ts';
import { useLandscape } from '../useLandscape.ts';

interface Props {
  layout?: 'bleed' | 'scroll';
  /** The last is the main one. */
  actions: { label: string; icon: Glyph; onPress: () => void }[];
  /** Gives the footer's room to something that the screen shows for now. */
  hideFooter?: boolean;
  children: ReactNode;
}

/** A screen for a picture. Held sideways it has no height to spare, so its actions go in the header. */
export function ViewerScreen({
  layout = 'bleed',
  actions,
  hideFooter,
  children,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const landscape = useLandscape();

  useLayoutEffect(() => {
    const icons = (): ReactNode => (
      <Row gap="none">
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </Row>
    );
    navigation.setOptions({ headerRight: landscape ? icons : undefined });
  }, [navigation, landscape, actions]);

  const buttons = (
    <Row wrap>
      {actions.map(({ label, onPress }, index) => (
        <Button
          key={index}
          label={label}
          variant={index === actions.length - 1 ? 'filled' : 'outlined'}
          grow
          onPress={onPress}
        />
      ))}
    </Row>
  );
  return (
    <Screen layout={layout} footer={landscape || hideFooter ? null : buttons}>
      {children}
    </Screen>
  );
}
