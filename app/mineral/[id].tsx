import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';

import { MineralProfile } from '@/components/reference/MineralProfile';
import { ReadingScales } from '@/components/results/ReadingScales';
import { Button } from '@/components/ui/Button';
import { MissingPage } from '@/components/ui/MissingPage';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { MINERALS_BY_ID } from '@/constants/library';
import { goBack } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { chooseCandidate } from '@/store/actions/runActions';
import { selectRun } from '@/store/selectors';

export default function MineralRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const { id, run: runId = '' } = useLocalSearchParams<{ id: string; run?: string }>();
  const run = useAppSelector((state) => selectRun(state, runId));
  const mineral = MINERALS_BY_ID.get(id);
  if (!mineral)
    return <MissingPage noun="Mineral" text="This mineral is not in the current library." />;

  const handleChoose = (): void => {
    dispatch(chooseCandidate(runId, id));
    goBack();
  };

  return (
    <ScrollPage
      title={mineral.name}
      onBack={goBack}
      footer={
        run && <Button label="Choose this candidate" onPress={handleChoose} className="grow" />
      }
    >
      {run && <ReadingScales readings={run.readings} mineral={mineral} />}
      <MineralProfile mineral={mineral} />
    </ScrollPage>
  );
}
