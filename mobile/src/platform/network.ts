import NetInfo from '@react-native-community/netinfo';

/** Whether the platform compresses a request that is labelled gzip. */
export const NETWORK_GZIPS: boolean = true;

/** Only a prompt to try again: the offline badge follows the app's own last call. */
export function onNetworkChange(listener: () => void): () => void {
  // Unless told before the first listener, netinfo tests the connection against Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(listener);
}
