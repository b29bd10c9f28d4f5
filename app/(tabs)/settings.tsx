import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';

import { AboutCard } from '@/components/settings/AboutCard';
import { ClearCard } from '@/components/settings/ClearCard';
import { ExportCard } from '@/components/settings/ExportCard';
import { Preferences } from '@/components/settings/Preferences';
import { RestoreCard } from '@/components/settings/RestoreCard';
import { ScrollPage } from '@/components/ui/ScrollPage';

export default function SettingsRoute(): ReactElement {
  // What an export or a restore reported no longer holds after a clear.
  const [clears, setClears] = useState(0);
  return (
    <ScrollPage title="Settings">
      <Preferences />
      <Fragment key={clears}>
        <ExportCard />
        <RestoreCard />
      </Fragment>
      <ClearCard onCleared={() => setClears((count) => count + 1)} />
      <AboutCard />
    </ScrollPage>
  );
}
