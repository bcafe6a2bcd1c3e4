import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '#ports/Network.ts';

export function createNetwork(): Network {
  // NetInfo would otherwise probe a third party's address. Our own requests show what is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let online = true;
  NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
  });
  // A suspended iPhone hears nothing of a change, such as airplane mode ending after a flight.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh().catch(console.warn);
  });
  return {
    isOnline: () => online,
    subscribe: (onChange) => NetInfo.addEventListener(() => onChange()),
  };
}
