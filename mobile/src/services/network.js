/**
 * Connectivity. An unknown state counts as online, so that a request is tried. Internet
 * reachability is not probed, because the probe would contact a third party.
 */
import NetInfo from '@react-native-community/netinfo';

NetInfo.configure({ reachabilityShouldRun: () => false });

let isOnline = true;

export default {
  isOnline: () => isOnline,
  /** Calls `listener(isOnline)` on each change, and returns a function that unsubscribes. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => {
      isOnline = isConnected !== false;
      listener(isOnline);
    }),
};
