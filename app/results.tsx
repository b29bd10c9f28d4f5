import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';

import { CandidateList } from '@/components/results/CandidateList';
import { InputSummary } from '@/components/results/InputSummary';
import { RunActions } from '@/components/results/RunActions';
import { RunAdvice } from '@/components/results/RunAdvice';
import { MissingPage } from '@/components/ui/MissingPage';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { goBack, openIdentify } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { useSaveOffer } from '@/hooks/useSaveOffer';
import { resumeRun } from '@/store/actions/runActions';
import { selectRun } from '@/store/selectors';
import { specimenTitle } from '@/utils/collection/identity';
import type { TestKey } from '@/utils/matching/nextTest';
import { chosenCandidate } from '@/utils/sessions/sessionOfRun';

export default function ResultsRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const runId = useLocalSearchParams<{ run: string }>().run;
  const run = useAppSelector((state) => selectRun(state, runId));
  const specimen = useSpecimen(run?.specimenId ?? null);
  useSaveOffer(runId);
  if (!run) {
    return (
      <MissingPage
        noun="Results"
        text="Results last until the app closes. Saved sessions are in History."
      />
    );
  }

  const lead = chosenCandidate(run);
  const handleResume = (test: TestKey | null = null): void => {
    dispatch(resumeRun(run, test));
    openIdentify();
  };

  return (
    <ScrollPage
      title="Results"
      subtitle={specimen && `For ${specimenTitle(specimen)} · #${specimen.catalogNumber}`}
      onBack={goBack}
      footer={<RunActions run={run} />}
    >
      <InputSummary
        readings={run.readings}
        widenings={run.widenings}
        unused={run.unused}
        lead={lead}
        leadLabel={lead === run.candidates[0] ? 'Leading candidate' : 'Your choice'}
        onPress={handleResume}
      />
      <RunAdvice run={run} onTest={handleResume} />
      {lead && <CandidateList run={run} />}
    </ScrollPage>
  );
}
