import type { Backup, DatedRecord } from '@/types/storage';
import { formatMoment } from '@/utils/text/dates';
import { dotted } from '@/utils/text/wording';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/** Whether a change has gone a month without an export. A dismissal holds for a month too. */
export function isExportOverdue(
  { lastExport, reminderDismissedAt }: Backup,
  ...lists: (readonly DatedRecord[])[]
): boolean {
  const monthAgo = new Date(Date.now() - MONTH_MS).toISOString();
  const exportedAt = lastExport?.at ?? '';
  if (exportedAt > monthAgo || (reminderDismissedAt ?? '') > monthAgo) return false;
  const isOverdue = (changedAt: string): boolean => changedAt > exportedAt && changedAt <= monthAgo;
  return lists.some((records) =>
    records.some(({ createdAt, updatedAt }) => isOverdue(createdAt) || isOverdue(updatedAt)),
  );
}

/** The share sheet does not say whether the file went anywhere, so neither does this. */
export function describeLastExport({ lastExport }: Backup): string {
  if (!lastExport) return 'No export recorded yet';
  const where = {
    sheet: 'records only, handed to the share sheet',
    folder: 'saved to a folder, with photos',
  };
  return dotted([
    `Last export ${formatMoment(lastExport.at)}`,
    lastExport.to && where[lastExport.to],
  ]);
}
