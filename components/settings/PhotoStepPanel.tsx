import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PhotoStep } from '@/hooks/useExport';
import { useReveal } from '@/hooks/useReveal';
import { countOf } from '@/utils/text/wording';

interface PhotoStepPanelProps extends PhotoStep {
  isBusy: boolean;
}

export function PhotoStepPanel({ count, save, skip, isBusy }: PhotoStepPanelProps): ReactElement {
  const view = useRef<View>(null);
  const { reveal } = useReveal();
  useEffect(() => {
    const frame = requestAnimationFrame(() => reveal(view.current));
    return () => cancelAnimationFrame(frame);
  }, [reveal]);

  return (
    <View ref={view} className="gap-2 rounded-control bg-cream p-3">
      <AppText role="heading" aria-level={3} weight="strong">
        Save the photos too
      </AppText>
      <AppText>
        The JSON file holds no photos. Choose where to save a folder with your{' '}
        {countOf(count, 'photo')} and the records.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Choose folder" isDisabled={isBusy} onPress={save} className="grow" />
        <Button
          kind="plain"
          label="Skip photos"
          isDisabled={isBusy}
          onPress={skip}
          className="grow"
        />
      </View>
    </View>
  );
}
