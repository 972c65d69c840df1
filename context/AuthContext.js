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

  useEffect(() => {
    loadSession(services).then(setSession, (error) => {
      services.crashReporter.recordError(error);
      setSession(null);
    });
  }, [services]);

  const forgetSession = useCallback(async () => {
    setSession(null);
    await clearSession(services);
  }, [services]);

  // A layout effect runs before the children's effects, which send the first requests.
  useLayoutEffect(() => {
    setApiSession(token ? { token, onUnauthorized: forgetSession } : null);
  }, [token, forgetSession]);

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
    await forgetSession();
  }, [token, forgetSession]);

  const updateUser = useCallback(
    async (user) => {
      setSession((current) => (current?.user.id === user.id ? { ...current, user } : current));
      await saveSessionUser(services, user);
    },
    [services],
  );

  const auth = useMemo(
    () => ({ user: session?.user ?? null, token, signIn, signOut, updateUser }),
    [session, token, signIn, signOut, updateUser],
  );

  return session === undefined ? null : <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth() {
  return useContext(AuthContext);
}
