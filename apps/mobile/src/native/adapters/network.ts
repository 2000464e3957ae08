import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

// The default reachability probe polls a Google server. API responses show reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  // `isConnected` is null while the state is unknown, which must not disable the app.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
};
