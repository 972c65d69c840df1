import { View } from 'react-native';

import { VOTE_TAGS } from '../../constants/barTags';
import { useSetTagVote } from '../../hooks/useBars';
import Chip from '../Chip';
import SectionLabel from '../SectionLabel';
import Text from '../Text';
import WrapRow from '../WrapRow';

/** What users say a bar is like. The chips take a vote once the user has checked in there. */
export default function TagVotes({ detail }) {
  const tagVote = useSetTagVote(detail.id);
  const canVote = detail.myCheckInCount > 0;
  return (
    <>
      <SectionLabel>What is it like?</SectionLabel>
      <View>
        <WrapRow>
          {detail.tagVotes.map(({ tag, voteCount, hasMyVote }) => (
            <Chip
              key={tag}
              label={VOTE_TAGS[tag].label + (voteCount > 0 ? ` · ${voteCount}` : '')}
              selected={hasMyVote}
              onPress={canVote ? () => tagVote.mutate({ tag, hasMyVote: !hasMyVote }) : undefined}
            />
          ))}
        </WrapRow>
        <Text variant="small" muted>
          {canVote ? 'Tap the ones that fit.' : 'Check in here to add your vote.'}
        </Text>
      </View>
    </>
  );
}
