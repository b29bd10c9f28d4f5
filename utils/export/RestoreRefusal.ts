/** A file that cannot be restored. The message is written for the user. */
export class RestoreRefusal extends Error {}
