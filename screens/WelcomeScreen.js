import { StyleSheet, View } from 'react-native';
import { getServerUrl } from '../api/client';
import Button from '../components/Button';
import Logo from '../components/Logo';
import Screen from '../components/Screen';
import WelcomeArtwork from '../components/signIn/WelcomeArtwork';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useOpenLink } from '../hooks/useOpenLink';
import { colors, sizes, spacing } from '../styles';

export default function WelcomeScreen({ navigation }) {
  return (
    <Screen padded={false} underStatusBar>
      <WelcomeArtwork style={styles.artwork} />
      <View style={styles.content}>
        <Logo />
        <Text variant="lead" muted style={styles.tagline}>
          Plan the route, race your friends, keep the night.
        </Text>
        <Button label="Get started" onPress={() => navigation.navigate('AgeCheck')} />
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('Email')} />
        <View style={styles.legal}>
          <Text variant="caption" muted align="center">
            For adults of legal drinking age.
          </Text>
          <View style={styles.links}>
            <LegalLink label="Terms" path="/terms" />
            <LegalLink label="Privacy" path="/privacy" />
          </View>
        </View>
      </View>
    </Screen>
  );
}

function LegalLink({ label, path }) {
  const openLink = useOpenLink();
  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(getServerUrl(path))}>
      <Text variant="captionStrong" color={colors.textAccent}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 200 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  tagline: { marginBottom: spacing.sm },
  legal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.xl,
  },
  links: { flexDirection: 'row' },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
