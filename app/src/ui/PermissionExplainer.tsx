import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';

import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import type { Glyph } from './Icon.tsx';
import { OpenSettingsButton } from './OpenSettingsButton.tsx';

interface Props {
  icon: Glyph;
  title: string;
  /** Why the app needs what was refused. */
  message: string;
  onRetry: () => void;
}

const BROWSER_STEPS =
  'To change this, open the site settings from the icon beside your browser’s address bar.';

export function PermissionExplainer({ onRetry, ...props }: Props): ReactNode {
  const { openSettings } = usePorts().system;
  return (
    <EmptyState {...props} detail={openSettings ? undefined : BROWSER_STEPS}>
      <OpenSettingsButton />
      <Button label="Try again" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}
