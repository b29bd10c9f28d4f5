import { STATUS_LABELS } from '@/constants/vocabulary';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import type { ToastContent } from '@/hooks/useToast';
import { changeSpecimens, deleteSpecimens } from '@/store/actions/specimenActions';
import type { SpecimenChange } from '@/store/actions/specimenActions';
import type { SavingThunk } from '@/store/actions/storageActions';
import type { OnProgress } from '@/types/progress';
import type { Specimen, SpecimenStatus } from '@/types/specimen';
import { specimenProblems } from '@/utils/collection/specimenRules';
import { countOf } from '@/utils/text/wording';

export interface BulkEdit {
  /** How far the change under way has come. */
  activity: string | null;
  move: (specimens: readonly Specimen[], place: string) => void;
  setStatus: (specimens: readonly Specimen[], status: SpecimenStatus) => void;
  remove: (specimens: readonly Specimen[]) => void;
}

/** Changes many specimens at once, and says how it went. A move and a status can be undone. */
export function useBulkEdit(onStart: () => void): BulkEdit {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const task = useTask(String);

  const run = (
    verb: string,
    work: (onProgress: OnProgress) => SavingThunk,
    outcome: ToastContent,
  ): void => {
    onStart();
    task.run(verb, async (onProgress) => {
      // A failed write has its own notice, which stays.
      if (await dispatch(work(onProgress))) showToast(outcome);
      return null;
    });
  };

  const change = <Key extends keyof SpecimenChange>(
    specimens: readonly Specimen[],
    key: Key,
    value: Specimen[Key],
    words: { verb: string; message: string },
  ): void => {
    const setTo = (valueOf: (specimen: Specimen) => Specimen[Key]) => (onProgress: OnProgress) =>
      changeSpecimens(
        new Map(specimens.map((each) => [each.id, { [key]: valueOf(each) }])),
        onProgress,
      );
    const undo = (): void =>
      run(
        'Undoing',
        setTo((each) => each[key]),
        { message: 'Change undone' },
      );
    const action = specimens.length > 0 ? { label: 'Undo', onPress: undo } : undefined;
    run(
      words.verb,
      setTo(() => value),
      { message: words.message, action },
    );
  };

  const counted = ({ length }: readonly Specimen[]): string => countOf(length, 'specimen');

  return {
    activity: task.activity,
    move: (specimens, place) =>
      change(specimens, 'storagePlace', place, {
        verb: 'Moving',
        message: `${counted(specimens)} moved to ${place}`,
      }),
    setStatus(specimens, status) {
      const fit = specimens.filter((each) => !specimenProblems({ ...each, status }).status);
      const left = specimens.length - fit.length;
      const unchanged = left > 0 ? `. ${left} with no name or mineral left unchanged` : '';
      const message = `${counted(fit)} set to ${STATUS_LABELS[status]}${unchanged}`;
      change(fit, 'status', status, { verb: 'Saving', message });
    },
    remove(specimens) {
      const ids = specimens.map(({ id }) => id);
      run('Deleting', (onProgress) => deleteSpecimens(ids, onProgress), {
        message: `${counted(specimens)} deleted`,
      });
    },
  };
}
