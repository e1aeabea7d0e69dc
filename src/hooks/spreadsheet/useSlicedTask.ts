import { useEffect, useMemo, useState } from 'react';

import {
  advanceTask,
  CALCULATION_SLICE_MS,
  type SlicedTask,
} from '../../domain/spreadsheet/timeSlicing';

/**
 * The result of the task, or null while it is running. A short task finishes during the render,
 * and a long one continues between frames. A new `createTask` abandons the task and starts another.
 */
export function useSlicedTask<Result>(createTask: () => SlicedTask<Result>): Result | null {
  const run = useMemo(() => {
    const task = createTask();
    return { task, outcome: advanceTask(task, CALCULATION_SLICE_MS) };
  }, [createTask]);
  const [finishedRun, setFinishedRun] = useState<typeof run | null>(null);

  useEffect(() => {
    if (run.outcome) return;
    const { task } = run;
    let timer = setTimeout(function runSlice() {
      const outcome = advanceTask(task, CALCULATION_SLICE_MS);
      if (outcome) setFinishedRun({ task, outcome });
      else timer = setTimeout(runSlice);
    });
    return () => clearTimeout(timer);
  }, [run]);

  return (finishedRun?.task === run.task ? finishedRun : run).outcome?.result ?? null;
}
