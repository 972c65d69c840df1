import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { getErrorCode } from '../api/client';
import Button from '../components/Button';
import GeneratorError from '../components/generator/GeneratorError';
import StartStep from '../components/generator/StartStep';
import StopsStep from '../components/generator/StopsStep';
import VibeStep from '../components/generator/VibeStep';
import Screen from '../components/Screen';
import WizardHeader from '../components/WizardHeader';
import { DEFAULT_STOP_COUNT } from '../constants/vibes';
import useAndroidBack from '../hooks/useAndroidBack';
import { useGenerateCrawl } from '../hooks/useGenerator';
import { usePosition } from '../hooks/usePosition';
import { useLastCenter } from '../hooks/useSearchCenter';

const STEPS = [VibeStep, StopsStep, StartStep];

export default function GeneratorScreen({ navigation }) {
  const lastCenter = useLastCenter();
  const { position, isLocating } = usePosition();
  const generation = useGenerateCrawl();
  const [stepIndex, setStepIndex] = useState(0);
  const [form, setForm] = useState({
    vibe: 'mixed',
    stopCount: DEFAULT_STOP_COUNT,
    isSurprise: false,
    // A place that the user has just searched for in Discover is where they mean to go.
    place: lastCenter?.name ? lastCenter : null,
    startAt: null,
  });

  const Step = STEPS[stepIndex];
  const startPoint = form.place ?? position;
  const goToPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBack(goToPreviousStep, stepIndex > 0);

  function changeForm(changes) {
    if (generation.isError) generation.reset();
    setForm({ ...form, ...changes });
  }

  function generateCrawl() {
    const { vibe, stopCount, isSurprise, startAt } = form;
    const { lat, lon } = startPoint;
    generation.mutate(
      { vibe, stopCount, isSurprise, lat, lon, startAt: startAt?.toISOString() },
      { onSuccess: (crawl) => navigation.replace('CrawlEditor', { crawlId: crawl.id }) },
    );
  }

  const lastStepFooter = (
    <>
      <GeneratorError
        error={generation.error}
        actionLabel={getErrorCode(generation.error) === 'no_plan' ? 'Change vibe' : undefined}
        onAction={() => setStepIndex(0)}
      />
      <Button
        label="Generate"
        icon={Sparkles}
        disabledReason={startPoint ? undefined : 'Choose where to start.'}
        loading={generation.isPending}
        onPress={generateCrawl}
      />
    </>
  );

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={stepIndex}
      header={
        <WizardHeader
          step={stepIndex + 1}
          stepCount={STEPS.length}
          onBack={stepIndex > 0 ? goToPreviousStep : undefined}
        />
      }
      footer={
        stepIndex === STEPS.length - 1 ? (
          lastStepFooter
        ) : (
          <Button label="Next" onPress={() => setStepIndex(stepIndex + 1)} />
        )
      }
    >
      <Step
        form={form}
        startPoint={startPoint}
        position={position}
        isLocating={isLocating}
        onChange={changeForm}
      />
    </Screen>
  );
}
