import type { ReactElement } from 'react';

import { MissingPage } from '@/components/ui/MissingPage';

export default function NotFoundRoute(): ReactElement {
  return <MissingPage noun="Page" text="This link leads to nothing in Loupebook." />;
}
