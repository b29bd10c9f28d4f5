import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';

import { SessionRow } from '@/components/history/SessionRow';
import { PrintButton } from '@/components/print/PrintButton';
import { DeleteSpecimenButton } from '@/components/specimen/DeleteSpecimenButton';
import { SpecimenActions } from '@/components/specimen/SpecimenActions';
import { SpecimenProfile } from '@/components/specimen/SpecimenProfile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListPage } from '@/components/ui/ListPage';
import { MissingPage } from '@/components/ui/MissingPage';
import { goBack, openSession, openSpecimenForm } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { useLastDefined } from '@/hooks/useLastDefined';
import { printSpecimen } from '@/store/actions/printActions';
import { duplicateSpecimen } from '@/store/actions/specimenActions';
import { specimenTitle } from '@/utils/collection/identity';
import { specimenSubtitle } from '@/utils/collection/specimenFacts';

export default function SpecimenRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const specimen = useLastDefined(useSpecimen(id));
  const isLoaded = useAppSelector((state) => state.specimens.isLoaded);
  const history = useAppSelector((state) => state.sessions.list);
  const sessions = useMemo(() => history.filter((each) => each.specimenId === id), [history, id]);
  if (specimen?.id !== id) {
    return (
      <MissingPage
        noun="Specimen"
        text="It may have been deleted from the collection."
        isLoading={!isLoaded}
      />
    );
  }

  return (
    <ListPage
      key={id}
      title={specimenTitle(specimen)}
      subtitle={specimenSubtitle(specimen)}
      onBack={goBack}
      actions={
        <>
          <Button
            kind="link"
            icon={Copy}
            label="Duplicate"
            onPress={() => dispatch(duplicateSpecimen(specimen)).then(openSpecimenForm)}
          />
          <PrintButton job={() => printSpecimen(specimen)} />
          <DeleteSpecimenButton id={id} />
        </>
      }
      footer={<SpecimenActions specimen={specimen} />}
      items={sessions}
      keyOf={(session) => session.id}
      renderItem={(session) => (
        <SessionRow session={session} onPress={() => openSession(session.id)} />
      )}
      empty={
        <AppText tone="quiet">None yet. Identify this specimen to keep its readings here.</AppText>
      }
    >
      <SpecimenProfile specimen={specimen} sessions={sessions} />
      <AppText role="heading" aria-level={2} size="subhead" className="pt-1">
        Linked sessions
      </AppText>
    </ListPage>
  );
}
