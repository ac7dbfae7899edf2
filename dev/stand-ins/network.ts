import { createStore } from 'zustand';
import type { Network, NetworkState } from '@/lib/services';

export const browserNetwork: Network = {
  subscribe(listener) {
    const report = () => listener({ isConnected: navigator.onLine, isMetered: false });
    const subscription = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
};

export function withMeteredSwitch(source: Network, isMetered = false) {
  const metered = createStore(() => isMetered);
  const network: Network = {
    subscribe(listener) {
      let latest: NetworkState = { isConnected: true, isMetered: false };
      const report = (state: NetworkState) => {
        latest = state;
        listener({ ...state, isMetered: state.isMetered || metered.getState() });
      };
      const subscriptions = [source.subscribe(report), metered.subscribe(() => report(latest))];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
  return { ...network, setMetered: (value: boolean) => metered.setState(value) };
}
