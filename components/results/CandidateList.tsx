import { memo, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { CandidateRow } from '@/components/results/CandidateRow';
import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Tappable } from '@/components/ui/Tappable';
import { MINERALS_BY_ID } from '@/constants/library';
import { openMineral } from '@/hooks/navigation';
import { useAppDispatch, useDecimal } from '@/hooks/storeHooks';
import { useFirstRowsFirst } from '@/hooks/useFirstRowsFirst';
import { chooseCandidate } from '@/store/actions/runActions';
import type { Readings } from '@/types/reading';
import type { Candidate, ResultOrder, Run } from '@/types/session';
import { sortCandidates } from '@/utils/matching/candidates';
import { explainMatch } from '@/utils/matching/reasons';
import { isOpenEnded } from '@/utils/readings/spans';

const ORDER_LABELS: Record<ResultOrder, string> = { match: 'Match %', name: 'A–Z', ri: 'Best RI' };
const ORDERS = Object.keys(ORDER_LABELS) as ResultOrder[];

interface ChoosableRowProps {
  runId: string;
  readings: Readings;
  candidate: Candidate;
  isChosen: boolean;
  /** Given to the row of the likeliest material alone. */
  likeliestRow?: Ref<View>;
}

const ChoosableRow = memo(function ChoosableRow({
  runId,
  readings,
  candidate,
  isChosen,
  likeliestRow,
}: ChoosableRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const decimal = useDecimal();
  const mineral = MINERALS_BY_ID.get(candidate.mineralId);
  return (
    <CandidateRow
      ref={likeliestRow}
      candidate={candidate}
      mark={likeliestRow ? 'Likeliest' : null}
      color={readings.color}
      reasons={mineral && explainMatch(readings, mineral, decimal)}
      onPress={() => openMineral(candidate.mineralId, runId)}
    >
      <Tappable
        role="radio"
        aria-label={`Choose ${candidate.name}`}
        aria-checked={isChosen}
        onPress={() => dispatch(chooseCandidate(runId, candidate.mineralId))}
        className="w-12 items-center pt-3 active:opacity-60"
      >
        <View
          className={`h-[22px] w-[22px] rounded-full ${isChosen ? 'border-[7px] border-forest' : 'border-2 border-edge'}`}
        />
      </Tappable>
    </CandidateRow>
  );
});

interface CandidateListProps {
  run: Run;
  checkedId: string | null;
  likeliestRow: Ref<View>;
}

export function CandidateList({ run, checkedId, likeliestRow }: CandidateListProps): ReactElement {
  const [order, setOrder] = useState<ResultOrder>('match');
  const rows = useFirstRowsFirst(sortCandidates(run.candidates, order));
  const [likeliestId] = run.assessment.shortlist;

  return (
    <View className="gap-2">
      <ChipGroup
        options={ORDERS}
        labelOf={(option) => ORDER_LABELS[option]}
        selected={[order]}
        disabled={!run.readings.ri || isOpenEnded(run.readings.ri) ? 'ri' : null}
        onPress={setOrder}
      />
      {rows.map((candidate) => (
        <ChoosableRow
          key={candidate.mineralId}
          runId={run.id}
          readings={run.readings}
          candidate={candidate}
          isChosen={candidate.mineralId === checkedId}
          likeliestRow={candidate.mineralId === likeliestId ? likeliestRow : undefined}
        />
      ))}
      <AppText size="meta" tone="quiet" className="pt-2 text-center">
        Match % says how well a material fits these readings. They cannot show treatment, or tell a
        mined stone from its lab-grown twin.
      </AppText>
    </View>
  );
}
