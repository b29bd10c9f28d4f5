import type { RestoreCounts, RestorePlan } from '@/utils/export/planRestore';
import type { ExportContents } from '@/utils/export/readExport';

import { formatDay } from './dates';
import { countOf, listOf } from './wording';

function additions({ specimens, sessions, links, photos }: RestoreCounts): string[] {
  return Object.entries({ specimen: specimens, session: sessions, link: links, photo: photos })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun));
}

function missingPhotos({ missingPhotos: count }: RestoreCounts): string {
  return count
    ? `${countOf(count, 'photo')} could not be found. Photos come back only from the export’s folder.`
    : '';
}

export function addsAnything({ counts, settings }: RestorePlan): boolean {
  return additions(counts).length > 0 || settings !== null;
}

export function describeOffer(contents: ExportContents, plan: RestorePlan): string {
  const { exportedAt, specimens, sessions, rejected } = contents;
  const { counts } = plan;
  const added = [...additions(counts), ...(plan.settings ? ['its settings'] : [])];
  return [
    `This export${exportedAt ? ` from ${formatDay(exportedAt)}` : ''} holds ${countOf(specimens.length, 'specimen')} and ${countOf(sessions.length, 'session')}.`,
    added.length
      ? `Restoring adds ${listOf(added)}. Nothing on this phone is overwritten or deleted.`
      : 'There is nothing in it to add to this phone.',
    counts.renumbered &&
      `${countOf(counts.renumbered, 'specimen')} will be renumbered, as the catalog number is taken.`,
    missingPhotos(counts),
    rejected.length &&
      `${countOf(rejected.length, 'record')} cannot be read and will be left out (${rejected[0]}).`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function describeRestored(counts: RestoreCounts): string {
  return `Restored ${listOf(additions(counts)) || 'the settings'}. ${missingPhotos(counts)}`.trim();
}
