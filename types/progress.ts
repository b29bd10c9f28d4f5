export interface Progress {
  done: number;
  total: number;
  /** The counts mean nothing to the user, who is shown the share. */
  isPercent?: boolean;
}

export type OnProgress = (progress: Progress) => void;
