import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { LIBRARY_VERSION, MINERALS } from '@/constants/library';
import { useServices } from '@/hooks/useServices';

export function AboutCard(): ReactElement {
  const { appVersion } = useServices().device;
  return (
    <HeroCard>
      <View>
        <AppText size="heading" tone="card">
          Loupebook
        </AppText>
        <AppText size="meta" tone="mist">
          Works offline, and sends nothing anywhere.
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <HeroFigure size="subhead" label="App version" value={appVersion} />
        <HeroFigure size="subhead" label="Library" value={LIBRARY_VERSION} />
        <HeroFigure size="subhead" label="Materials" value={String(MINERALS.length)} />
      </View>
    </HeroCard>
  );
}
