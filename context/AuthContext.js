import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { setApiSession } from '../api/client';
import { revokeSession } from '../api/session';
import { clearSession, loadSession, saveSession, saveSessionUser } from '../services/sessionStore';
import { useServices } from './ServicesContext';

const AuthContext = createContext(null);

/** Renders nothing until the stored session has been read. */
export function AuthProvider({ children }) {
  const services = useServices();
  // undefined while loading, null when signed out.
  const [session, setSession] = useState(undefined);
  const token = session?.token;
  const user = session?.user ?? null;

  useEffect(() => {
    loadSession(services).then(setSession, (error) => {
      services.crashReporter.recordError(error);
      setSession(null);
    });
  }, [services]);

  const endSession = useCallback(async () => {
    setSession(null);
    // The next user of the phone must not see this user's notifications and reminders.
    await Promise.all([clearSession(services), services.push.clear()]).catch(
      services.crashReporter.recordError,
    );
  }, [services]);

  // A layout effect runs before the children's effects, which send the first requests.
  useLayoutEffect(() => {
    setApiSession(token ? { token, onUnauthorized: endSession } : null);
  }, [token, endSession]);

  const signIn = useCallback(
    async (nextSession) => {
      await saveSession(services, nextSession);
      setSession({ token: nextSession.token, user: nextSession.user });
    },
    [services],
  );

  const signOut = useCallback(async () => {
    // Signing out works offline too: the device forgets the token, which later expires.
    revokeSession(token).catch(() => {});
    await endSession();
  }, [token, endSession]);

  // A reply that arrives after its user has signed out changes nothing.
  const updateUser = useCallback((nextUser) => {
    setSession((current) =>
      current?.user.id === nextUser.id ? { ...current, user: nextUser } : current,
    );
  }, []);

  useEffect(() => {
    if (user) saveSessionUser(services, user).catch(services.crashReporter.recordError);
  }, [services, user]);

  const auth = useMemo(
    () => ({ user, token, signIn, signOut, updateUser }),
    [user, token, signIn, signOut, updateUser],
  );

  return session === undefined ? null : <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth() {
  return useContext(AuthContext);
}
