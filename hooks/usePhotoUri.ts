import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** Where a stored photo is during this launch: undefined until known, null if it is missing. */
export function usePhotoUri(path: string): string | null | undefined {
  const { files } = useServices();
  const [located, setLocated] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void files
      .locate(path)
      .catch(() => null)
      .then((uri) => isCurrent && setLocated({ path, uri }));
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return located?.path === path ? located.uri : undefined;
}
