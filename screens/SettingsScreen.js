import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getServerUrl } from '../api/client';
import UserRow from '../components/friends/UserRow';
import Header from '../components/Header';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import AccountActions from '../components/settings/AccountActions';
import PreferenceSwitches from '../components/settings/PreferenceSwitches';
import { useAuth } from '../context/AuthContext';
import { useExportMyData } from '../hooks/useMe';
import { useOpenLink } from '../hooks/useOpenLink';
import useToast from '../hooks/useToast';
import { colors, sizes, spacing } from '../styles';

const SERVER_PAGES = [
  { title: 'Privacy policy', icon: ShieldCheck, path: '/privacy' },
  { title: 'Terms of use', icon: FileText, path: '/terms' },
  { title: 'Contact us', icon: Mail, path: '/contact' },
];

export default function SettingsScreen({ navigation }) {
  const { user } = useAuth();
  const exportMyData = useExportMyData();
  const openLink = useOpenLink();
  const { showError } = useToast();

  return (
    <Screen header={<Header title="Settings" />}>
      <UserRow
        user={user}
        subtitle="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />

      <SectionLabel>Preferences</SectionLabel>
      <PreferenceSwitches />

      <SectionLabel>Your data</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Ban}
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon={Download}
          title="Export my data"
          disabled={exportMyData.isPending}
          right={exportMyData.isPending && <ActivityIndicator color={colors.textAccent} />}
          onPress={() => exportMyData.mutate(undefined, { onError: showError })}
        />
      </RowGroup>

      <SectionLabel>About</SectionLabel>
      <RowGroup>
        {SERVER_PAGES.map(({ title, icon, path }) => (
          <ListRow
            key={path}
            role="link"
            icon={icon}
            title={title}
            right={<ArrowUpRight size={sizes.icon} color={colors.textMuted} />}
            onPress={() => openLink(getServerUrl(path))}
          />
        ))}
        <ListRow icon={Info} title="Credits" onPress={() => navigation.navigate('Credits')} />
      </RowGroup>

      <AccountActions style={styles.accountActions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountActions: { marginTop: spacing.md },
});
