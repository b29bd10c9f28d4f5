import { useRef } from 'react';
import type { ReactElement } from 'react';
import type { View } from 'react-native';
import { useLocalSearchParams } from 'expo-router';

import { CandidateList } from '@/components/results/CandidateList';
import { InputSummary } from '@/components/results/InputSummary';
import { LikeliestLine } from '@/components/results/LikeliestLine';
import { NextStep } from '@/components/results/NextStep';
import { RunActions } from '@/components/results/RunActions';
import { VerdictView } from '@/components/results/VerdictView';
import { MissingPage } from '@/components/ui/MissingPage';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { goBack, openIdentify } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { useSaveOffer } from '@/hooks/useSaveOffer';
import { resumeRun } from '@/store/actions/identifyActions';
import { selectRun } from '@/store/selectors';
import type { InputKey } from '@/types/reading';
import { specimenTitle } from '@/utils/collection/identity';
import { identifiedId, planOutcome } from '@/utils/collection/outcome';
import { verdictOf } from '@/utils/sessions/verdict';
import { dotted } from '@/utils/text/wording';

export default function ResultsRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const runId = useLocalSearchParams<{ run: string }>().run;
  const run = useAppSelector((state) => selectRun(state, runId));
  const specimen = useSpecimen(run?.specimenId ?? null);
  const likeliestRow = useRef<View>(null);
  useSaveOffer(runId);
  if (!run) {
    return (
      <MissingPage
        noun="Results"
        text="Results last until the app closes. Saved sessions are in History."
      />
    );
  }

  const outcome = planOutcome(run, specimen);
  const handleResume = (test: InputKey | null = null): void => {
    dispatch(resumeRun(run, test));
    openIdentify();
  };

  return (
    <ScrollPage
      title="Results"
      subtitle={dotted([
        specimen && `For ${specimenTitle(specimen)} · #${specimen.catalogNumber}`,
        run.label,
      ])}
      onBack={goBack}
      footer={<RunActions run={run} outcome={outcome} />}
    >
      <InputSummary
        readings={run.readings}
        widenings={run.widenings}
        unused={run.unused}
        onPress={handleResume}
      >
        <VerdictView verdict={verdictOf(run)} />
        <LikeliestLine run={run} row={likeliestRow} />
      </InputSummary>
      <NextStep run={run} onTest={handleResume} />
      {run.candidates.length > 0 && (
        <CandidateList run={run} checkedId={identifiedId(outcome)} likeliestRow={likeliestRow} />
      )}
    </ScrollPage>
  );
}
