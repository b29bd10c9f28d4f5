import type { ReactElement } from 'react';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { openIdentify } from '@/hooks/navigation';

/** Stands in for a screen that threw. The store lives above the screens, so it loses nothing. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScrollPage title="Loupebook">
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped working"
        text="Your collection, your history and what you were typing are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
      <Button
        kind="link"
        label="Back to Identify"
        onPress={openIdentify}
        className="-mt-10 self-center"
      />
    </ScrollPage>
  );
}
