import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';

import { DEFAULT_STOP_COUNT, VIBES } from '../../constants/vibes';
import { useGenerateCrawl } from '../../hooks/useGenerator';
import { playSuccessHaptic } from '../../utils/haptics';
import Button from '../Button';
import ChoiceChips from '../ChoiceChips';
import GeneratorError from '../generator/GeneratorError';
import Sheet from '../Sheet';

/** Generates, publishes and starts a crawl from `origin`, and passes it to `onStarted`. */
export default function GoNowSheet({ visible, origin, onStarted, onClose }) {
  const [vibe, setVibe] = useState('mixed');
  const generation = useGenerateCrawl();

  function selectVibe(nextVibe) {
    if (generation.isError) generation.reset();
    setVibe(nextVibe);
  }

  function startCrawl() {
    const { lat, lon } = origin;
    generation.mutate(
      { vibe, stopCount: DEFAULT_STOP_COUNT, lat, lon, startNow: true },
      {
        onSuccess: (crawl) => {
          playSuccessHaptic();
          onClose();
          onStarted(crawl);
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      title="Go now"
      subtitle={`We pick up to ${DEFAULT_STOP_COUNT} bars nearby, start the night and show a code for friends to join.`}
      onClose={onClose}
    >
      <ChoiceChips label="Vibe" options={VIBES} value={vibe} onChange={selectVibe} />
      <GeneratorError error={generation.error} />
      <Button
        label="Start the night"
        icon={Footprints}
        loading={generation.isPending}
        onPress={startCrawl}
      />
    </Sheet>
  );
}
