import NetInfo from '@react-native-community/netinfo';

export const createConnection = serverUrl => {
  const listeners = new Set();

  // Before any subscription, since configuring drops them all.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => {
      const online = response.status === 204;
      // NetInfo relays Android's own verdict too, and does not correct it when
      // the probe's answer is the same as last time.
      listeners.forEach(listener => listener(online));
      return online;
    },
  });

  return {
    /** The listener hears the present state, then only changes. */
    subscribe(listener) {
      let last;
      const tell = online => {
        if (online !== last) {
          last = online;
          listener(online);
        }
      };
      listeners.add(tell);
      const stop = NetInfo.addEventListener(state =>
        tell(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
      return () => {
        listeners.delete(tell);
        stop();
      };
    },

    async refresh() {
      await NetInfo.refresh();
    },
  };
};
