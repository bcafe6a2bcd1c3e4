import NetInfo from '@react-native-community/netinfo';

import type { Network } from '#ports/Network.ts';

export function createNetwork(): Network {
  // NetInfo would otherwise probe a third party's address. Our own requests show what is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let online = true;
  NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
  });
  return {
    isOnline: () => online,
    subscribe: (onChange) => NetInfo.addEventListener(() => onChange()),
  };
}
