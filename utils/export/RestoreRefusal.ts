import { MAX_RESTORE_MB } from '@/constants/files';

/** Each follows "This file", or a file's name. */
const REASONS = {
  empty: 'is empty.',
  notUtf8: 'is not UTF-8 text. Use the export as Loupebook wrote it, or save it again as UTF-8.',
  notJson: 'is not a Loupebook export: it is not JSON in UTF-8.',
  foreign: 'is not a Loupebook export.',
  cutOff: 'is cut off or damaged: its JSON is incomplete.',
  malformed: 'is damaged: its JSON has an error.',
  newer: 'is from a newer version of Loupebook. Update the app first.',
  tooLarge: `is too large. The limit is ${MAX_RESTORE_MB} MB.`,
  hugeRecord: 'is damaged or not a Loupebook export: one record in it runs on for megabytes.',
  unsound: 'is damaged or not a Loupebook export: most of its records cannot be read.',
  unreadable: 'could not be opened.',
};

export type RefusalReason = keyof typeof REASONS;

/** Something that cannot be restored. The message is written for the user. */
export class RestoreRefusal extends Error {}

export class FileRefusal extends RestoreRefusal {
  constructor(readonly reason: RefusalReason) {
    super(`This file ${REASONS[reason]}`);
  }

  about(fileName: string): string {
    return `${fileName} ${REASONS[this.reason]}`;
  }
}
