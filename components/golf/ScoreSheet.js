import { useGolfHole } from '../../hooks/useGolfHole';
import { findHoleScore } from '../../utils/golf';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../Sheet';
import HoleCard from './HoleCard';

/** The organiser sets the scores of `playerId`. `stepsThroughMissing` steps through the missing holes. */
export default function ScoreSheet({ live, playerId, stepsThroughMissing = false, onClose }) {
  const { stops, golf, usersById, userId } = live;
  const row = golf.rows.find((candidate) => candidate.userId === playerId);
  const missingStops = stepsThroughMissing ? stops.filter((stop) => !findHoleScore(row, stop)) : [];
  const hole = useGolfHole(live, playerId, missingStops[0]);
  if (!row) return null;

  function submitAndContinue(submit) {
    submit();
    const nextMissingStop = missingStops.find((stop) => stop.order > hole.stop.order);
    if (nextMissingStop) hole.selectStop(nextMissingStop);
  }

  return (
    <Sheet
      visible
      title={playerId === userId ? 'Your scores' : `Scores for ${usersById[playerId].displayName}`}
      subtitle={playerId !== userId && 'The card shows which ones you entered.'}
      onClose={onClose}
    >
      <HoleCard hole={hole} stops={stops} showsCheckIn={false} />
      {hole.isSaved ? (
        <Button label="Done" onPress={onClose} />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label="Mark skipped"
            onPress={() => submitAndContinue(hole.skip)}
          />
          <Button label="Set score" onPress={() => submitAndContinue(hole.save)} />
        </ButtonRow>
      )}
    </Sheet>
  );
}
