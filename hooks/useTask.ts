import { useState } from 'react';

import type { Message } from '@/types/message';
import type { OnProgress } from '@/types/progress';

export interface TaskState {
  /** What is going on, while something is. */
  activity: string | null;
  /** How the last task ended. */
  message: Message | null;
}

type Work = (onProgress: OnProgress) => Promise<Message | null>;

/** Runs long work while showing its progress, and then its outcome. */
export function useTask(
  explainFailure: (error: unknown) => string,
): TaskState & { run: (label: string, work: Work) => void } {
  const [state, setState] = useState<TaskState>({ activity: null, message: null });

  const run = (label: string, work: Work): void => {
    const show = (activity: string): void => setState({ activity, message: null });
    show(label);
    // The work may hold the thread, so the label gets to the screen first.
    setTimeout(async () => {
      const message = await work(({ done, total }) =>
        show(`${label}: ${done + 1} of ${total}`),
      ).catch((error: unknown): Message => ({ look: 'bad', text: explainFailure(error) }));
      setState({ activity: null, message });
    });
  };

  return { ...state, run };
}
