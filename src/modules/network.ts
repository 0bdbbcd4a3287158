import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/shared/services/types';

export const network: NetworkMonitor = {
  subscribe(listener) {
    let needsInitialState = true;

    function reportState(state: NetworkState) {
      needsInitialState = false;
      // An unknown state counts as connected: a failed request corrects it.
      listener(state.isConnected ?? true);
    }

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => {
        if (needsInitialState) reportState(state);
      });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
