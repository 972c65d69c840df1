import { listMissingScores, SKIP_PENALTY } from '../../utils/golf';
import Avatar from '../Avatar';
import Banner from '../Banner';
import Button from '../Button';
import ListRow from '../ListRow';
import PagedRowGroup from '../live/PagedRowGroup';

/** Lists who lacks which scores before the crawl ends, with a way to fill them in. */
export default function MissingScores({ live: { golf, stops, usersById, userId }, onFillIn }) {
  const entries = listMissingScores(golf.rows, stops);
  if (entries.length === 0) return <Banner tone="success" message="Every score is in." />;

  return (
    <>
      <Banner tone="warning" message={`A missing score counts as ${SKIP_PENALTY} over par.`} />
      <PagedRowGroup
        items={entries}
        renderRow={({ row, missingStops }) => {
          const user = usersById[row.userId];
          return (
            <ListRow
              key={user.id}
              left={<Avatar user={user} size={36} />}
              title={user.id === userId ? 'You' : user.displayName}
              subtitle={
                row.scores.length === 0 ? 'No scores, so not ranked' : formatHoles(missingStops)
              }
              actions={
                <Button
                  compact
                  variant="text"
                  label="Fill in"
                  aria-label={`Fill in scores for ${user.displayName}`}
                  onPress={() => onFillIn(user.id)}
                />
              }
            />
          );
        }}
      />
    </>
  );
}

function formatHoles(stops) {
  if (stops.length > 5) return `${stops.length} holes missing`;
  return `${stops.length === 1 ? 'Hole' : 'Holes'} ${stops.map((stop) => stop.order).join(', ')} missing`;
}
