import type { ReactElement } from 'react';

import { AboutCard } from '@/components/settings/AboutCard';
import { ClearCard } from '@/components/settings/ClearCard';
import { ExportCard } from '@/components/settings/ExportCard';
import { Preferences } from '@/components/settings/Preferences';
import { RestoreCard } from '@/components/settings/RestoreCard';
import { ScrollPage } from '@/components/ui/ScrollPage';

export default function SettingsRoute(): ReactElement {
  return (
    <ScrollPage title="Settings">
      <Preferences />
      <ExportCard />
      <RestoreCard />
      <ClearCard />
      <AboutCard />
    </ScrollPage>
  );
}
