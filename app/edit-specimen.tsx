import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { SpecimenEditor } from '@/components/specimen/SpecimenEditor';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useLastDefined } from '@/hooks/useLastDefined';
import { startSpecimen } from '@/store/actions/specimenActions';

/** Shows the store's open form. Whoever leads here opens it first; a bare link gets a new one. */
export default function EditSpecimenRoute(): ReactElement {
  const dispatch = useAppDispatch();
  const id = useLastDefined(useAppSelector((state) => state.draft?.form.id));
  const isLoaded = useAppSelector((state) => state.specimens.isLoaded);
  useEffect(() => {
    if (!id) void dispatch(startSpecimen());
  }, [dispatch, id]);

  if (id && isLoaded) return <SpecimenEditor key={id} id={id} />;
  return (
    <Screen>
      <Spinner label="Loading" />
    </Screen>
  );
}
