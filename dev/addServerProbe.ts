import { createStore } from 'zustand';

import type { NetworkService } from '@/services/services';

const PROBE_INTERVAL_MS = 1_000;

/**
 * A computer without a network reports that it is offline, although its loopback servers answer.
 * While `network` is offline, the returned service is online whenever `serverUrl` responds.
 */
export function addServerProbe(network: NetworkService, serverUrl: string): NetworkService {
  const store = createStore(network.isOnline);
  network.subscribe(() => store.setState(network.isOnline()));

  async function probeServer(): Promise<void> {
    if (network.isOnline()) return;
    const isReachable = await fetch(serverUrl, { method: 'HEAD' }).then(
      () => true,
      () => false,
    );
    store.setState(isReachable || network.isOnline());
  }
  setInterval(probeServer, PROBE_INTERVAL_MS);

  return { isOnline: store.getState, subscribe: store.subscribe };
}
