import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useServices } from '../../context/ServicesContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRenewJoinCode, useRevokeJoinCode } from '../../hooks/useMembers';
import useToast from '../../hooks/useToast';
import { colors, radius, spacing } from '../../styles';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Text from '../Text';

const QR_CODE_SIZE = 148;

export default function JoinCodePanel({ crawl }) {
  const { sharing, clipboard } = useServices();
  const { showToast, showError } = useToast();
  const isNarrow = useIsNarrowScreen();
  const isOrganiser = crawl.myRole === 'organiser';

  if (!crawl.joinCode) {
    return isOrganiser ? (
      <RevokedCodeNotice crawlId={crawl.id} />
    ) : (
      <Banner
        icon={Link2Off}
        message="There is no join code to share. Ask the organiser for one."
      />
    );
  }

  function shareLink() {
    sharing.shareText(`Join "${crawl.title}" on Hopline: ${crawl.joinUrl}`).catch(showError);
  }

  function copyCode() {
    clipboard.copyText(crawl.joinCode).then(() => showToast('Code copied'), showError);
  }

  return (
    <>
      <Card variant="highlight" style={styles.card}>
        <View accessible role="img" aria-label="QR code of the join link" style={styles.qrCode}>
          <QRCode
            value={crawl.joinUrl}
            size={QR_CODE_SIZE}
            color={colors.textInverse}
            backgroundColor={colors.text}
          />
        </View>
        <View>
          <Text variant="overline" muted align="center">
            Join code
          </Text>
          <Text
            testID="join-code"
            variant="largeTitle"
            align="center"
            selectable
            accessibilityLabel={[...crawl.joinCode].join(' ')}
            style={styles.code}
          >
            {crawl.joinCode}
          </Text>
        </View>
      </Card>
      <ButtonRow>
        <Button
          label="Copy code"
          icon={isNarrow ? undefined : Copy}
          variant="secondary"
          onPress={copyCode}
        />
        <Button label="Share link" icon={isNarrow ? undefined : Share} onPress={shareLink} />
      </ButtonRow>
      {isOrganiser && <RevokeCodeAction crawlId={crawl.id} />}
    </>
  );
}

function RevokeCodeAction({ crawlId }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useRevokeJoinCode(crawlId);
  const { showError } = useToast();

  if (!isConfirming) {
    return (
      <Button
        label="Revoke this code"
        variant="text"
        compact
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <ButtonRow note="The code, link and QR code stop working. Everyone who has joined stays.">
      <Button label="Keep it" variant="secondary" compact onPress={() => setIsConfirming(false)} />
      <Button
        label="Revoke"
        variant="danger"
        compact
        loading={revocation.isPending}
        onPress={() => revocation.mutate(undefined, { onError: showError })}
      />
    </ButtonRow>
  );
}

function RevokedCodeNotice({ crawlId }) {
  const renewal = useRenewJoinCode(crawlId);
  const { showError } = useToast();
  return (
    <>
      <Banner icon={Link2Off} message="The join code is off. Only friends you invite can join." />
      <Button
        label="Make a new code"
        loading={renewal.isPending}
        onPress={() => renewal.mutate(undefined, { onError: showError })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
  qrCode: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.text },
  code: { letterSpacing: 4 },
});
