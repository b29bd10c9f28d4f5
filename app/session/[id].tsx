import { useState } from 'react';
import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';

import { SpecimenPicker } from '@/components/collection/SpecimenPicker';
import { SpecimenRow } from '@/components/collection/SpecimenRow';
import { SessionNotes } from '@/components/history/SessionNotes';
import { SessionSnapshot } from '@/components/history/SessionSnapshot';
import { PrintButton } from '@/components/print/PrintButton';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { MissingPage } from '@/components/ui/MissingPage';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { goBack, openResults, openSpecimen } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector, useSpecimen } from '@/hooks/storeHooks';
import { useDeleteSession } from '@/hooks/useDeleteSession';
import { useLastDefined } from '@/hooks/useLastDefined';
import { printSession } from '@/store/actions/printActions';
import { rerun } from '@/store/actions/runActions';
import { linkSession } from '@/store/actions/sessionActions';
import { selectSession } from '@/store/selectors';
import { formatMoment } from '@/utils/text/dates';

export default function SessionRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const remove = useDeleteSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useLastDefined(useAppSelector((state) => selectSession(state, id)));
  const specimen = useSpecimen(session?.specimenId ?? null);
  const isLoaded = useAppSelector((state) => state.sessions.isLoaded);
  const [isPicking, setIsPicking] = useState(false);
  if (session?.id !== id) {
    return (
      <MissingPage
        noun="Session"
        text="It may have been deleted from History."
        isLoading={!isLoaded}
      />
    );
  }

  const handleLink = (specimenId: string | null): void =>
    void dispatch(linkSession(session, specimenId));
  const handleDelete = (): void => {
    remove(session);
    goBack();
  };

  return (
    <ScrollPage
      title={session.label || 'Session'}
      subtitle={`${formatMoment(session.createdAt)} · Library ${session.libraryVersion}`}
      onBack={goBack}
      actions={
        <>
          <PrintButton job={() => printSession(session)} />
          <DeleteButton
            noun="session"
            text="Its readings and results leave History. A linked specimen stays."
            onDelete={handleDelete}
          />
        </>
      }
      footer={
        <>
          <Button
            kind="plain"
            label={specimen ? 'Change specimen' : 'Link to specimen'}
            onPress={() => setIsPicking(true)}
            className="grow"
          />
          <Button
            label="Re-run"
            onPress={() => openResults(dispatch(rerun(session)))}
            className="grow"
          />
        </>
      }
    >
      <SessionSnapshot session={session}>
        {specimen && (
          <SpecimenRow
            specimen={specimen}
            onPress={() => openSpecimen(specimen.id)}
            onUnlink={() => handleLink(null)}
          />
        )}
        <SessionNotes session={session} />
      </SessionSnapshot>
      {isPicking && <SpecimenPicker onPick={handleLink} onClose={() => setIsPicking(false)} />}
    </ScrollPage>
  );
}
