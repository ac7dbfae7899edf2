import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services';

export function createDeviceNetwork(): Network {
  // The probe asks a third party, and a network without the internet still reaches a host on the LAN.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, details }) =>
        listener({ isConnected: isConnected !== false, isMetered: details?.isConnectionExpensive === true }),
      ),
  };
}
