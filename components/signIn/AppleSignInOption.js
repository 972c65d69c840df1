import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppleSignIn, useIsAppleSignInAvailable } from '../../hooks/useSignIn';
import useToast from '../../hooks/useToast';
import { colors, sizes, spacing } from '../../styles';
import Text from '../Text';

/** Renders nothing on a device without Sign in with Apple. */
export default function AppleSignInOption({ onNewUser }) {
  const { appleSignIn } = useServices();
  const isAvailable = useIsAppleSignInAvailable();
  const signIn = useAppleSignIn();
  const { showError } = useToast();
  if (!isAvailable) return null;

  function startSignIn() {
    signIn.mutate(undefined, {
      onSuccess: (result) => {
        if (!result?.signUpToken) return;
        onNewUser({ signUpToken: result.signUpToken, displayName: result.fullName });
      },
      onError: showError,
    });
  }

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="small" muted>
          or
        </Text>
        <View style={styles.line} />
      </View>
      {signIn.isPending ? (
        <ActivityIndicator aria-label="Signing in" color={colors.text} style={styles.button} />
      ) : (
        <appleSignIn.Button onPress={startSignIn} style={styles.button} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  button: { height: sizes.control },
});
