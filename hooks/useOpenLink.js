import { Linking } from 'react-native';
import useToast from './useToast';

/** Returns a function that opens `url` outside the app and reports a failure in a toast. */
export function useOpenLink() {
  const { showToast } = useToast();
  return async function openLink(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showToast(`Couldn't open ${url}`, { tone: 'danger' });
    }
  };
}
