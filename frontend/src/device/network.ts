import { addEventListener, configure } from '@react-native-community/netinfo';
import type { WatchConnection } from './network.types';

export const watchConnection: WatchConnection = (report) => {
  // NetInfo would probe a Google address. Our own requests tell us whether the API answers.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener((state) => report(state.isConnected !== false));
};
