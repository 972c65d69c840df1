import { StyleSheet } from 'react-native';

import { useAuth } from '../../context/AuthContext';
import { useUpdateMe } from '../../hooks/useMe';
import { useLocationOffer } from '../../hooks/usePositionSharing';
import useToast from '../../hooks/useToast';
import { spacing } from '../../styles';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Text from '../Text';

/** Offers once per crawl to turn location sharing on, when there is someone to share with. */
export default function LocationOffer({ live: { crawl, members } }) {
  const { shareLocation } = useAuth().user;
  const offer = useLocationOffer(crawl.id);
  const updateMe = useUpdateMe();
  const { showError } = useToast();
  if (shareLocation || !offer.isOpen || members.length < 2) return null;

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">Let friends find you?</Text>
      <Text variant="small" muted>
        Friends on a live crawl with you see your position while you have it open. It is deleted
        when the crawl ends.
      </Text>
      <ButtonRow style={styles.actions}>
        <Button compact variant="text" label="Not now" onPress={() => offer.decline()} />
        <Button
          compact
          variant="secondary"
          label="Share location"
          loading={updateMe.isPending}
          onPress={() => updateMe.mutate({ shareLocation: true }, { onError: showError })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { marginTop: spacing.sm },
});
