import Constants from 'expo-constants';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';
import Header from '../components/Header';
import ListRow from '../components/ListRow';
import Logo from '../components/Logo';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useOpenLink } from '../hooks/useOpenLink';
import { colors, sizes, spacing } from '../styles';

const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Bars, opening hours and streets, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'GeoNames',
    subtitle: 'Towns and time zones, under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    title: 'Unicode CLDR',
    subtitle: 'Country names, under the Unicode Licence',
    url: 'https://cldr.unicode.org',
  },
  {
    title: 'Montserrat',
    subtitle: 'The typeface, under the SIL Open Font Licence',
    url: 'https://github.com/JulietaUla/Montserrat',
  },
  { title: 'Lucide', subtitle: 'Icons, under the ISC Licence', url: 'https://lucide.dev/license' },
];

export default function CreditsScreen() {
  const openLink = useOpenLink();
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<Header title="Credits" />}>
      <View style={styles.brand}>
        <Logo size={28} />
        {version && (
          <Text variant="small" muted>
            Version {version}
          </Text>
        )}
      </View>
      <RowGroup>
        {CREDITS.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            role="link"
            {...credit}
            right={<ArrowUpRight size={sizes.icon} color={colors.textMuted} />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});
