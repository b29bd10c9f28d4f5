import type { ReactElement } from 'react';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Spinner } from '@/components/ui/Spinner';
import { goBack } from '@/hooks/navigation';

interface MissingPageProps {
  noun: string;
  text: string;
  /** The record may yet turn up. */
  isLoading?: boolean;
}

export function MissingPage({ noun, text, isLoading = false }: MissingPageProps): ReactElement {
  if (isLoading) {
    return (
      <Screen onBack={goBack}>
        <Spinner label="Loading" />
      </Screen>
    );
  }
  return (
    <ScrollPage title={noun} onBack={goBack}>
      <EmptyState
        icon={SearchX}
        title={`${noun} not found`}
        text={text}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </ScrollPage>
  );
}
