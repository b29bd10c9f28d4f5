import { useState } from 'react';

import type { Message } from '@/types/message';
import type { OnProgress, Progress } from '@/types/progress';

export interface TaskState {
  /** What is going on, while something is. */
  activity: string | null;
  /** How the last task ended. */
  message: Message | null;
}

const IDLE: TaskState = { activity: null, message: null };

type Work = (onProgress: OnProgress) => Promise<Message | null>;

/** Drawing every step would slow the work down. */
const PROGRESS_INTERVAL_MS = 200;

function describe({ done, total, isPercent }: Progress): string {
  return isPercent
    ? `${Math.min(100, Math.floor((100 * done) / total))}%`
    : `${done + 1} of ${total}`;
}

/** Runs long work while showing its progress, and then its outcome. */
export function useTask(
  explainFailure: (error: unknown) => string,
): TaskState & { run: (label: string, work: Work) => void; reset: () => void } {
  const [state, setState] = useState(IDLE);

  const run = (label: string, work: Work): void => {
    const show = (activity: string): void => setState({ activity, message: null });
    let shownAt = 0;
    const onProgress = (progress: Progress): void => {
      if (Math.abs(Date.now() - shownAt) < PROGRESS_INTERVAL_MS) return;
      shownAt = Date.now();
      show(`${label}: ${describe(progress)}`);
    };
    show(label);
    // The work may hold the thread, so the label gets to the screen first.
    setTimeout(async () => {
      const message = await work(onProgress).catch((error: unknown): Message => ({
        look: 'bad',
        text: explainFailure(error),
      }));
      setState({ activity: null, message });
    });
  };

  return { ...state, run, reset: () => setState(IDLE) };
}
