import { useAppDispatch } from '@/hooks/storeHooks';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import type { PrintThunk } from '@/store/actions/printActions';
import type { OnProgress } from '@/types/progress';

export type PrintJob = (onProgress: OnProgress) => PrintThunk;

const PRINT_FAILED = 'Printing failed – try again';

/** Runs a print job, and says so when it fails. `activity` is set while it runs. */
export function usePrint(): { print: (job: PrintJob) => void; activity: string | null } {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { run, activity } = useTask(() => {
    showToast({ message: PRINT_FAILED });
    return PRINT_FAILED;
  });
  return {
    print: (job) =>
      run('Preparing to print', (onProgress) => dispatch(job(onProgress)).then(() => null)),
    activity,
  };
}
