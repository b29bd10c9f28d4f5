import { useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { useReveal } from '@/hooks/useReveal';
import type { TaskState } from '@/hooks/useTask';

/** A task's progress and then its outcome, each scrolled into sight as it appears. */
export function TaskStatus({ activity, message }: TaskState): ReactElement | null {
  const view = useRef<View>(null);
  const { reveal } = useReveal();
  if (!activity && !message) return null;
  return (
    <View
      key={activity ? 'activity' : 'message'}
      ref={view}
      collapsable={false}
      onLayout={() => reveal(view.current)}
    >
      {activity ? <Spinner label={activity} /> : message && <Notice {...message} />}
    </View>
  );
}
