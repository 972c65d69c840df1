import * as Apple from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { sizes } from '../styles';

const SCOPES = [Apple.AppleAuthenticationScope.FULL_NAME, Apple.AppleAuthenticationScope.EMAIL];

/** Apple's own button, which its guidelines require. It draws nothing without a height. */
function AppleButton({ onPress, style }) {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={sizes.control / 2}
      onPress={onPress}
      style={[{ height: sizes.control }, style]}
    />
  );
}

export const appleSignIn = {
  isAvailable: () => Apple.isAvailableAsync(),

  /** Resolves to null when the user cancels. Apple sends `fullName` on the first sign-in only. */
  async signIn() {
    const nonce = randomUUID();
    try {
      const credential = await Apple.signInAsync({ requestedScopes: SCOPES, nonce });
      const { identityToken, authorizationCode, fullName } = credential;
      const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
      return { identityToken, authorizationCode, nonce, fullName: nameParts.join(' ') };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },

  Button: AppleButton,
};
