import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // The default reachability probe calls a Google host, which is unreachable in mainland China.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let isOnline = true;
  NetInfo.addEventListener(state => {
    isOnline = state.isConnected !== false;
  });
  return {
    isOnline: () => isOnline,
    subscribe: listener => NetInfo.addEventListener(() => listener()),
  };
}
