import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { TaskState } from '@/hooks/useTask';

export function TaskStatus({ activity, message }: TaskState): ReactElement | null {
  return activity ? <Spinner label={activity} /> : message && <Notice {...message} />;
}
