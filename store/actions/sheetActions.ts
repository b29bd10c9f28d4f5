import type { AppThunk } from '@/store/createAppStore';
import { specimensDeleted, specimensSaved } from '@/store/events';
import { selectRetiredNumbers, selectSpecimen } from '@/store/selectors';
import { importMade, importUndone } from '@/store/slices/lastImportSlice';
import type { OnProgress } from '@/types/progress';
import type { ReadableFile } from '@/types/services';
import type { Specimen } from '@/types/specimen';
import type { ImportChange, KnownChoice } from '@/types/spreadsheet';
import { latestReadings } from '@/utils/sessions/latestReadings';
import type { Column, ColumnStyle, SheetField } from '@/utils/spreadsheet/columns';
import { withKnownDateOrder } from '@/utils/spreadsheet/knownDateOrder';
import type { Table } from '@/utils/spreadsheet/parseTable';
import { planImport } from '@/utils/spreadsheet/planImport';
import type { ImportPlan } from '@/utils/spreadsheet/planImport';
import { rowReader } from '@/utils/spreadsheet/readRow';
import { settleColumns } from '@/utils/spreadsheet/settleColumns';
import { headerLine, specimenLine } from '@/utils/spreadsheet/writeSheet';
import { createPacer } from '@/utils/storage/pacing';
import { formatStamp, timestamp } from '@/utils/text/dates';
import { groupBy } from '@/utils/text/groupBy';

import type { SavingThunk } from './storageActions';

/** What the user has decided in the preview. */
export interface ImportChoices {
  fields: readonly SheetField[];
  /** By column. */
  answers: Readonly<Record<number, Partial<ColumnStyle>>>;
  /** Null until it is chosen. */
  known: KnownChoice | null;
}

export interface ImportPreview {
  choices: ImportChoices;
  columns: Column[];
  plan: ImportPlan;
}

const ROWS_PER_STEP = 100;

async function mapInSteps<T, Result>(
  items: readonly T[],
  convert: (item: T) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const pace = createPacer();
  const results: Result[] = [];
  for (let done = 0; done < items.length; done += ROWS_PER_STEP) {
    if (done > 0) onProgress?.({ done, total: items.length });
    await pace();
    results.push(...items.slice(done, done + ROWS_PER_STEP).map(convert));
  }
  return results;
}

export function pickSheet(): AppThunk<Promise<ReadableFile | null>> {
  return (_dispatch, _getState, { exchange }) => exchange.pickFile('spreadsheet');
}

/** Works out what a table would do to the collection, changing nothing. */
export function previewImport(
  table: Table,
  choices: ImportChoices,
  onProgress?: OnProgress,
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState, { persistence }) => {
    if (!getState().specimens.isLoaded) await persistence.load();
    const settled = settleColumns(table, choices.fields, getState().settings);
    const columns = withKnownDateOrder(settled, table, (id) => selectSpecimen(getState(), id)).map(
      (column, at) => ({
        ...column,
        ...choices.answers[at],
      }),
    );
    const rows = await mapInSteps(table.rows, rowReader(columns), onProgress);
    const state = getState();
    const plan = planImport(
      rows,
      columns,
      { specimens: state.specimens.list, retired: selectRetiredNumbers(state) },
      { known: choices.known ?? 'skip', now: timestamp() },
    );
    return { choices, columns, plan };
  };
}

/** Interrupted, it leaves whole records, and importing the file again adds the rest. */
export function applyImport(
  { added, updated }: ImportChange,
  onProgress?: OnProgress,
): SavingThunk {
  return (dispatch, _getState, { persistence }) => {
    dispatch(specimensSaved(added.concat(updated.map(({ after }) => after))));
    dispatch(importMade({ added, updated }));
    return persistence.flush(onProgress);
  };
}

/** Takes back the last import, apart from the specimens that were edited or tested since. */
export function undoImport(): AppThunk<Promise<{ keptCount: number; isStored: boolean }>> {
  return async (dispatch, getState, { persistence }) => {
    await persistence.load();
    const state = getState();
    const { added = [], updated = [] } = state.lastImport ?? {};
    const tested = new Set(state.sessions.list.map(({ specimenId }) => specimenId));
    const isUnedited = ({ id, updatedAt }: Specimen): boolean =>
      selectSpecimen(state, id)?.updatedAt === updatedAt;

    const removed = added.filter((each) => isUnedited(each) && !tested.has(each.id));
    const reverted = updated.filter(({ after }) => isUnedited(after));
    const present = added
      .concat(updated.map(({ after }) => after))
      .filter(({ id }) => selectSpecimen(state, id));
    if (removed.length > 0)
      dispatch(specimensDeleted(new Set(removed.map(({ id }) => id)), { freesNumbers: true }));
    if (reverted.length > 0) {
      // Of two copies of a record, storage takes the later for the true one.
      const updatedAt = timestamp();
      dispatch(specimensSaved(reverted.map(({ before }) => ({ ...before, updatedAt }))));
    }
    dispatch(importUndone());
    return {
      keptCount: present.length - removed.length - reverted.length,
      isStored: await persistence.flush(),
    };
  };
}

/** Opens the share sheet with these specimens and their latest readings as a CSV file. */
export function shareSheet(
  specimens: readonly Specimen[],
  onProgress?: OnProgress,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence, exchange }) => {
    await persistence.load();
    const {
      sessions,
      settings: { decimal },
    } = getState();
    const sessionsOf = groupBy(sessions.list, ({ specimenId }) => (specimenId ? [specimenId] : []));
    const lines = await mapInSteps(
      specimens,
      (each) => specimenLine(each, latestReadings(sessionsOf.get(each.id) ?? []), decimal),
      onProgress,
    );
    const name = `loupebook-specimens-${formatStamp(timestamp())}.csv`;
    await exchange.shareFile(name, 'csv', [headerLine(decimal), lines.join('')]);
  };
}
