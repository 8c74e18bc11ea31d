import { createStore } from 'zustand';

export function createFakeNetwork(isInitiallyOnline = true) {
  const store = createStore(() => isInitiallyOnline);
  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    setOnline: (isOnline: boolean) => store.setState(isOnline),
  };
}
