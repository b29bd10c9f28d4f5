import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The pause outlasts a double tap, and an armed button does not lie in wait. */
const PAUSE_MS = 600;
const ARMED_MS = 6000;

interface TwoTapButtonProps {
  label: string;
  /** What will be lost. */
  warning: string;
  onConfirm: () => void;
}

export function TwoTapButton({ label, warning, onConfirm }: TwoTapButtonProps): ReactElement {
  const [stage, setStage] = useState<'resting' | 'pausing' | 'armed'>('resting');
  const isResting = stage === 'resting';
  const prompt = `Tap again: ${label}`;
  useAnnouncement(stage === 'armed' ? `${prompt}. ${warning}` : undefined);

  useEffect(() => {
    if (stage === 'resting') return undefined;
    const isPausing = stage === 'pausing';
    const timer = setTimeout(
      () => setStage(isPausing ? 'armed' : 'resting'),
      isPausing ? PAUSE_MS : ARMED_MS,
    );
    return () => clearTimeout(timer);
  }, [stage]);

  const handlePress = (): void => {
    setStage(isResting ? 'pausing' : 'resting');
    if (stage === 'armed') onConfirm();
  };

  return (
    <View className="gap-1">
      <Button
        kind={isResting ? 'warning' : 'danger'}
        label={isResting ? label : prompt}
        isDisabled={stage === 'pausing'}
        onPress={handlePress}
      />
      <AppText size="meta" tone={isResting ? 'quiet' : 'bad'} className="text-center">
        {warning}
      </AppText>
    </View>
  );
}
