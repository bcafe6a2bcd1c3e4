import type { ComponentProps, ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';

import { Button } from './Button.tsx';
import { useAction } from './useAction.ts';

/** Opens the app's page in the phone's settings. A browser has none, and shows no button. */
export function OpenSettingsButton(
  look: Pick<ComponentProps<typeof Button>, 'variant' | 'grow'>,
): ReactNode {
  const { openSettings } = usePorts().system;
  const open = useAction(async () => openSettings?.(), 'Settings could not be opened.');
  return openSettings && <Button {...look} label="Open settings" onPress={open.run} />;
}
