import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { VideoRecovery } from '#features/videos/recovery/VideoRecovery.tsx';
import { useStoreIfOpen } from '#store/useStore.ts';

interface Props {
  state: Pick<NavigationState, 'index' | 'routes'>;
  children: ReactNode;
}

function Overlays({ tab }: { tab?: string }): ReactNode {
  return useStoreIfOpen() && <VideoRecovery inVideosTab={tab === 'Videos'} />;
}

/** Adds what can appear over any tab. */
export function tabsLayout({ state, children }: Props): ReactElement {
  return (
    <>
      {children}
      <Overlays tab={state.routes[state.index]?.name} />
    </>
  );
}
