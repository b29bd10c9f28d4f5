import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { openIdentify } from '@/hooks/navigation';

/** The store lives above every boundary, so a crash loses nothing. */
function CrashNotice({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This screen stopped working"
      text="Your collection, your history and what you were typing are safe."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}

/** Stands in for a screen that threw. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScrollPage title="Loupebook">
      <CrashNotice retry={retry} />
      <Button
        kind="link"
        label="Back to Identify"
        onPress={openIdentify}
        className="-mt-10 self-center"
      />
    </ScrollPage>
  );
}

/** Stands in for the whole app when what the screens share threw, so it uses none of that. */
export function AppCrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-5">
      <CrashNotice retry={retry} />
    </ScrollView>
  );
}
