import { useMutation, useQuery } from '@tanstack/react-query';
import { checkAge, requestEmailCode, signInWithApple, signUp, verifyEmailCode } from '../api/auth';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { getTimeZone } from '../utils/locale';

/** A mutation that starts the session when `mutationFn` resolves to a result with a `token`. */
function useSessionMutation(mutationFn) {
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: async (variables) => {
      const result = await mutationFn(variables);
      if (result?.token) await signIn(result);
      return result;
    },
  });
}

export function useCheckAge() {
  return useMutation({ mutationFn: (age) => checkAge({ ...age, timeZone: getTimeZone() }) });
}

export function useRequestEmailCode() {
  return useMutation({ mutationFn: (email) => requestEmailCode(email) });
}

export function useVerifyEmailCode() {
  return useSessionMutation(verifyEmailCode);
}

export function useSignUp() {
  return useSessionMutation((account) => signUp({ ...account, timeZone: getTimeZone() }));
}

export function useIsAppleSignInAvailable() {
  const { appleSignIn } = useServices();
  const { data } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: async () => appleSignIn.isAvailable(),
    meta: { persist: false },
  });
  return data === true;
}

/** Resolves to a SignInResult with Apple's `fullName`, or to null when the user cancels. */
export function useAppleSignIn() {
  const { appleSignIn } = useServices();
  return useSessionMutation(async () => {
    const credential = await appleSignIn.signIn();
    if (!credential) return null;
    const { identityToken, nonce, authorizationCode, fullName } = credential;
    const result = await signInWithApple({
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
    });
    return { ...result, fullName };
  });
}
