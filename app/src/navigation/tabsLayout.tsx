import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { VideoRecovery } from '#features/videos/recovery/VideoRecovery.tsx';

interface Props {
  state: Pick<NavigationState, 'index' | 'routes'>;
  children: ReactNode;
}

/** Adds what can appear over any tab. */
export function tabsLayout({ state, children }: Props): ReactElement {
  return (
    <>
      {children}
      <VideoRecovery inVideosTab={state.routes[state.index]?.name === 'Videos'} />
    </>
  );
}
