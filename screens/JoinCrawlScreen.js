import Hash from 'lucide-react-native/icons/hash';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { isTransientError } from '../api/client';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Header from '../components/Header';
import IconTile from '../components/IconTile';
import CodeScanner from '../components/join/CodeScanner';
import JoinPreview from '../components/join/JoinPreview';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import Sheet from '../components/Sheet';
import Skeleton from '../components/Skeleton';
import TextField from '../components/TextField';
import { JOIN_CODE_LENGTH } from '../constants/crawlLimits';
import { useJoinCrawl, useJoinPreview } from '../hooks/useMembers';
import useToast from '../hooks/useToast';
import { getCrawlRoute } from '../navigation/crawlRoute';
import { radius } from '../styles';
import { playSuccessHaptic } from '../utils/haptics';
import { normalizeJoinCode } from '../utils/joinCode';

export default function JoinCrawlScreen({ navigation, route }) {
  const linkedCode = route.params?.joinCode ?? '';
  // The key resets the form when another invitation link is opened over this one.
  return <JoinForm key={linkedCode} linkedCode={linkedCode} navigation={navigation} />;
}

function JoinForm({ linkedCode, navigation }) {
  const { showError } = useToast();
  const [joinCode, setJoinCode] = useState(() => normalizeJoinCode(linkedCode));
  const [teamId, setTeamId] = useState(undefined);
  const [isScanning, setIsScanning] = useState(false);
  const isComplete = joinCode.length === JOIN_CODE_LENGTH;
  const previewQuery = useJoinPreview(isComplete ? joinCode : undefined);
  const joining = useJoinCrawl();
  const { data: preview, error } = previewQuery;
  const isLinkValid = Boolean(preview) && joinCode === normalizeJoinCode(linkedCode);
  const canRetry = Boolean(error) && isTransientError(error);

  function changeCode(text) {
    const nextCode = normalizeJoinCode(text);
    if (nextCode.length === JOIN_CODE_LENGTH) Keyboard.dismiss();
    setJoinCode(nextCode);
    setTeamId(undefined);
    setIsScanning(false);
  }

  const openCrawl = (crawl) => navigation.replace(...getCrawlRoute(crawl));

  function joinCrawl() {
    joining.mutate(
      { joinCode, teamId },
      {
        onError: showError,
        onSuccess(crawl) {
          playSuccessHaptic();
          openCrawl(crawl);
        },
      },
    );
  }

  return (
    <Screen
      header={<Header title="Join a crawl" back="close" />}
      footer={
        preview?.joinedCrawlId ? (
          <Button
            label="Open crawl"
            onPress={() => openCrawl({ id: preview.joinedCrawlId, state: preview.state })}
          />
        ) : (
          <Button
            label="Join crawl"
            disabled={!preview}
            disabledReason={!preview && !previewQuery.isFetching && 'Enter or scan a valid code.'}
            loading={joining.isPending}
            onPress={joinCrawl}
          />
        )
      }
    >
      {!isLinkValid && (
        <TextField
          label="Join code"
          icon={Hash}
          placeholder={`${JOIN_CODE_LENGTH} characters`}
          hint={preview ? undefined : 'You can paste the whole invitation link too.'}
          error={canRetry ? undefined : error?.message}
          value={joinCode}
          onChangeText={changeCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {canRetry && (
        <Banner
          tone="warning"
          message={error.message}
          actionLabel="Retry"
          onAction={() => previewQuery.refetch()}
        />
      )}
      {previewQuery.isLoading && <Skeleton width="100%" height={230} borderRadius={radius.card} />}
      {preview && <JoinPreview preview={preview} teamId={teamId} onChangeTeam={setTeamId} />}
      {!preview && !previewQuery.isLoading && (
        <ListRow
          card
          title="Scan a QR code"
          subtitle="From a friend's Invite screen"
          left={<IconTile icon={ScanLine} />}
          onPress={() => setIsScanning(true)}
        />
      )}
      <Sheet visible={isScanning} title="Scan a QR code" onClose={() => setIsScanning(false)}>
        <CodeScanner onScan={changeCode} />
      </Sheet>
    </Screen>
  );
}
