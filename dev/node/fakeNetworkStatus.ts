import type { NetworkStatus } from "../../services/appServices";

export type FakeNetworkStatus = NetworkStatus & { setOnline: (isOnline: boolean) => void };

/** Starts online. */
export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    addOnlineListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      if (isOnline) {
        listeners.forEach((listener) => listener());
      }
    },
  };
}
