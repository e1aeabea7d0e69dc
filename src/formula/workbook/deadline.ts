import type { WorkbookState } from './model';

/** Unwinds the call stack when a time slice ends. The explicit stack keeps the unfinished work. */
export const TIMEOUT_SIGNAL = { signal: 'timeout' };

/** In the units of `chargeWork`. Every slice does at least this much, so it makes progress. */
const WORK_PER_CLOCK_CHECK = 5000;

export function checkDeadline(workbook: WorkbookState, unitCount: number): void {
  workbook.workSinceClockCheck += unitCount;
  if (workbook.workSinceClockCheck < WORK_PER_CLOCK_CHECK) return;
  workbook.workSinceClockCheck = 0;
  if (Date.now() >= workbook.deadline) throw TIMEOUT_SIGNAL;
}
