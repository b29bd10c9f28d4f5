import type { Specimen } from '@/types/specimen';
import { specimenTitle } from '@/utils/collection/identity';
import { formatMoment } from '@/utils/text/dates';
import { capitalize, countOf, listOf } from '@/utils/text/wording';

import type { FoundExport } from './findExport';
import type { RestorePlan } from './planRestore';

/** A sentence, and the items that it counts. */
export interface Statement {
  text: string;
  items?: string[];
}

/** A plan, with whether it takes the export's settings too. */
export interface RestoreSummary extends RestorePlan {
  hasSettings: boolean;
  /** How many of the export's records are unfit to restore. */
  rejectedCount: number;
}

const NAMED_IN_A_SENTENCE = 5;

function counted(counts: Record<string, number>): string[] {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun));
}

function additions({ counts }: RestorePlan): string[] {
  const { specimens, sessions, links, photos } = counts;
  return counted({ specimen: specimens, session: sessions, link: links, photo: photos });
}

function newerEdits({ counts }: RestorePlan): string {
  return listOf(counted({ specimen: counts.newerSpecimens, session: counts.newerSessions }));
}

const quoted = (specimen: Specimen): string => `“${specimenTitle(specimen)}”`;

function numberChanges({ renumbered }: RestorePlan): string[] {
  return renumbered.map(
    ({ specimen, from }) => `${quoted(specimen)} from ${from} to ${specimen.catalogNumber}`,
  );
}

function firstFew(items: string[]): string {
  const rest = items.length - NAMED_IN_A_SENTENCE;
  return listOf(rest > 0 ? [...items.slice(0, NAMED_IN_A_SENTENCE), `${rest} more`] : items);
}

function photoProblems({
  counts: { missingPhotos, surplusPhotos },
  damagedPhotos,
}: RestorePlan): string {
  const owners = firstFew([...new Set(damagedPhotos)].map(quoted));
  return sentences([
    missingPhotos &&
      `${countOf(missingPhotos, 'photo')} could not be found. Photos that are not on this phone come back only from the export’s folder.`,
    surplusPhotos &&
      `There is no room for ${countOf(surplusPhotos, 'photo')} on specimens that are full.`,
    damagedPhotos.length &&
      `Left out ${countOf(damagedPhotos.length, 'damaged photo')} of ${owners}. A folder with good copies can still be restored.`,
  ]);
}

function sentences(parts: (string | false | 0)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function addsAnything(plan: RestoreSummary): boolean {
  return additions(plan).length > 0 || plan.hasSettings;
}

export function hasNewerEdits(plan: RestorePlan): boolean {
  return newerEdits(plan) !== '';
}

export function describeOffer(
  found: FoundExport,
  plan: RestoreSummary,
  subject: string,
): Statement[] {
  const { exportedAt, specimens, sessions, rejected } = found.contents;
  const { passedOver } = found;
  const held = listOf(
    counted({
      specimen: specimens.length,
      session: sessions.length,
      'faulty record': rejected.length,
    }),
  );
  const added = listOf([...additions(plan), ...(plan.hasSettings ? ['its settings'] : [])]);
  const newer = newerEdits(plan);
  const listed = (items: string[], text: string): Statement => ({
    text: items.length ? text : '',
    items,
  });
  return [
    {
      text: `${capitalize(subject)}${exportedAt ? ` from ${formatMoment(exportedAt)}` : ''} holds ${held || 'no records'}.`,
    },
    {
      text: sentences([
        added && `Restoring adds ${added}.`,
        !newer &&
          (added
            ? 'No record on this phone is overwritten or deleted.'
            : 'There is nothing in it to add to this phone.'),
      ]),
    },
    {
      text:
        newer &&
        `It has newer edits of ${newer} that this phone has. Updating replaces this phone’s versions, and keeps their photos.`,
    },
    listed(
      numberChanges(plan),
      `${countOf(plan.renumbered.length, 'specimen')} will be renumbered, as the catalog number is taken. Search still finds the old number.`,
    ),
    { text: photoProblems(plan) },
    listed(rejected, `${countOf(rejected.length, 'record')} will be left out:`),
    listed(passedOver, 'It is the latest export in the folder that can be read. Passed over:'),
  ].filter(({ text }) => text);
}

export function describeRestored(plan: RestoreSummary): string {
  const added = listOf(additions(plan)) || (plan.hasSettings && 'the settings');
  const updated = plan.mode === 'update' && newerEdits(plan);
  return sentences([
    added && `Restored ${added}.`,
    updated && `Updated ${updated}.`,
    !added && !updated && 'Nothing was restored.',
    plan.rejectedCount && `Left out ${countOf(plan.rejectedCount, 'faulty record')}.`,
    plan.renumbered.length && `Renumbered ${firstFew(numberChanges(plan))}.`,
    photoProblems(plan),
  ]);
}
