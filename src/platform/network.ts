import NetInfo from '@react-native-community/netinfo';

export type Network = {
  /** Reports the present state, then every change. Returns how to stop. */
  watch: (listener: (online: boolean) => void) => () => void;
};

export function createNetwork(): Network {
  // The reachability probe would call a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
