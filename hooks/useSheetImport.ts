import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import type { TaskState } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { useUndoImport } from '@/hooks/useUndoImport';
import { applyImport, pickSheet, previewImport } from '@/store/actions/sheetActions';
import type { ImportChoices, ImportPreview } from '@/store/actions/sheetActions';
import type { OnProgress } from '@/types/progress';
import type { KnownChoice } from '@/types/spreadsheet';
import { withField } from '@/utils/spreadsheet/columns';
import type { ColumnStyle, SheetField } from '@/utils/spreadsheet/columns';
import { guessFields } from '@/utils/spreadsheet/guessFields';
import { describeImported } from '@/utils/spreadsheet/importWording';
import { parseTable } from '@/utils/spreadsheet/parseTable';
import type { Table } from '@/utils/spreadsheet/parseTable';
import { readSheetFile, SheetRefusal } from '@/utils/spreadsheet/sheetFile';

interface Source {
  fileName: string;
  table: Table;
}

export type OpenSheet = Source & ImportPreview;

export interface SheetImport extends TaskState {
  sheet: OpenSheet | null;
  pick: () => void;
  setField: (at: number, field: SheetField) => void;
  answer: (places: number[], answer: Partial<ColumnStyle>) => void;
  setKnown: (known: KnownChoice) => void;
  confirm: () => void;
}

const READING = 'Reading rows';

function explainFailure(error: unknown): string {
  const cause = error instanceof SheetRefusal ? error.message : 'This file could not be opened.';
  return `${cause} Nothing was changed.`;
}

/** Asks for a file at once, and follows it through its preview. Only `confirm` changes anything. */
export function useSheetImport(onImported: () => void): SheetImport {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const undo = useUndoImport();
  const { run, ...task } = useTask(explainFailure);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  /** Ahead of the sheet's own, while a long sheet is being read again. Null once confirmed. */
  const latest = useRef<ImportChoices | null>(null);

  const show = async (
    source: Source,
    choices: ImportChoices,
    onProgress: OnProgress,
  ): Promise<null> => {
    const preview = await dispatch(previewImport(source.table, choices, onProgress));
    if (latest.current === choices) setSheet({ ...source, ...preview });
    return null;
  };

  const pick = async (): Promise<void> => {
    const picking = dispatch(pickSheet());
    if ((await picking.catch(() => undefined)) === null) return;
    latest.current = null;
    setSheet(null);
    run(READING, async (onProgress) => {
      const file = await picking;
      if (!file) return null;
      const table = parseTable(await readSheetFile(file));
      if (table.rows.length === 0) throw new SheetRefusal('This sheet has no rows of specimens.');
      latest.current = { fields: guessFields(table), answers: {}, known: null };
      return show({ fileName: file.name, table }, latest.current, onProgress);
    });
  };
  const pickOnOpening = useEffectEvent(pick);
  useEffect(() => {
    const timer = setTimeout(() => pickOnOpening());
    return () => clearTimeout(timer);
  }, []);

  const choose = (change: (choices: ImportChoices) => Partial<ImportChoices>): void => {
    if (!sheet || !latest.current) return;
    const choices = { ...latest.current, ...change(latest.current) };
    latest.current = choices;
    run(READING, (onProgress) => show(sheet, choices, onProgress));
  };

  // A toast's Undo can change the collection under an open preview.
  const specimens = useAppSelector((state) => state.specimens.list);
  const previewAgain = useEffectEvent(() => choose(() => ({})));
  useEffect(() => previewAgain(), [specimens]);

  const confirm = (): void => {
    if (!sheet || sheet.choices !== latest.current) return;
    latest.current = null;
    run('Saving', async (onProgress) => {
      const isStored = await dispatch(applyImport(sheet.plan, onProgress));
      onImported();
      // A failed write has its own notice, with Retry.
      if (isStored)
        showToast({
          message: describeImported(sheet.plan),
          action: { label: 'Undo', onPress: undo },
        });
      return null;
    });
  };

  return {
    ...task,
    sheet,
    pick,
    confirm,
    setField: (at, field) =>
      choose(({ fields, answers }) => ({
        fields: withField(fields, at, field),
        answers: { ...answers, [at]: {} },
      })),
    answer: (places, answer) =>
      choose(({ answers }) => ({
        answers: places.reduce((all, at) => ({ ...all, [at]: { ...all[at], ...answer } }), answers),
      })),
    setKnown: (known) => choose(() => ({ known })),
  };
}
