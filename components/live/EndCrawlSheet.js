import { useState } from 'react';

import { useEndCrawl } from '../../hooks/useLiveCrawl';
import { formatCount } from '../../utils/format';
import ConfirmSheet from '../ConfirmSheet';
import MissingScores from '../golf/MissingScores';
import ScoreSheet from '../golf/ScoreSheet';

export default function EndCrawlSheet({ live, onClose }) {
  const endCrawl = useEndCrawl(live.crawl.id);
  const [playerId, setPlayerId] = useState(null);

  if (playerId) {
    return (
      <ScoreSheet
        stepsThroughMissing
        live={live}
        playerId={playerId}
        onClose={() => setPlayerId(null)}
      />
    );
  }
  return (
    <ConfirmSheet
      visible
      title="End the crawl?"
      message={`${describeRemainder(live)}This ends it for everyone and shows the results. Photos can still be added.`}
      confirmLabel="End and see results"
      cancelLabel="Keep going"
      loading={endCrawl.isPending}
      error={endCrawl.error}
      onConfirm={endCrawl.mutate}
      onClose={onClose}
    >
      {live.golf && <MissingScores live={live} onFillIn={setPlayerId} />}
    </ConfirmSheet>
  );
}

function describeRemainder({ crawl, stops, teams }) {
  if (crawl.mode === 'race') {
    const racingCount = teams.filter((team) => !team.finishedAt && team.users.length > 0).length;
    return racingCount > 0
      ? `${formatCount(racingCount, 'team is', 'teams are')} still racing. `
      : '';
  }
  const remainingCount = stops.filter((stop) => !stop.isReached).length;
  return remainingCount > 0
    ? `${formatCount(remainingCount, 'stop is', 'stops are')} still to come. `
    : '';
}
