import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

const STORAGE_KEY = 'pendingJoinCode';
const JOIN_LINK_PATTERN = /^(?:hopline:\/\/\/?|https?:\/\/[^/]+\/)join\/([\w-]+)/i;

/** The code in `hopline://join/CODE` or `https://HOST/join/CODE`, or null for any other `url`. */
export function parseJoinLink(url) {
  return JOIN_LINK_PATTERN.exec(url ?? '')?.[1] ?? null;
}

/**
 * The join code of the last invitation link, until `clearJoinCode` is called. It is stored, because
 * the system may end the app while a new user reads their sign-in email.
 */
export function useJoinLink({ storage, crashReporter }) {
  const [joinCode, setJoinCode] = useState(null);

  useEffect(() => {
    async function openUrl(url) {
      const linkedCode = parseJoinLink(url);
      if (linkedCode) await storage.setItem(STORAGE_KEY, linkedCode);
      setJoinCode(await storage.getItem(STORAGE_KEY));
    }
    Linking.getInitialURL().then(openUrl).catch(crashReporter.recordError);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openUrl(url).catch(crashReporter.recordError),
    );
    return () => subscription.remove();
  }, [storage, crashReporter]);

  const clearJoinCode = useCallback(() => {
    setJoinCode(null);
    storage.removeItem(STORAGE_KEY).catch(crashReporter.recordError);
  }, [storage, crashReporter]);

  return { joinCode, clearJoinCode };
}
