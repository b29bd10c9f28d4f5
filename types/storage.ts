/** How many stored values are in each state that the user must be told about. */
export interface StorageFaults {
  unread: number;
  newer: number;
  setAside: number;
}

/** A specimen or a session. */
export interface DatedRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
}
