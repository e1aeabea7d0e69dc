import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { LIMITS } from '../../domain/limits';
import type { Operation } from '../../domain/operations/operation';
import type { WorkbookModel } from '../../domain/spreadsheet';
import { MAX_EDITED_CELL_COUNT, type EditPlan } from '../../domain/spreadsheet/editing/cellEdits';
import {
  createUndoStep,
  listUndoOperations,
  type UndoStep,
} from '../../domain/spreadsheet/editing/undo';
import { playHaptic } from '../../utils/haptics';
import { useSubmit } from '../sync';
import { useStableCallback } from './useStableCallback';

const MAX_STEP_COUNT = 100;
const PROBLEM_VALUES = { ...LIMITS, cellCount: MAX_EDITED_CELL_COUNT };

export type HistoryDirection = 'undo' | 'redo';

export type SheetOperations = {
  /** Submits the plan as one undo step. If it is refused, tells the user and returns false. */
  applyPlan(plan: EditPlan): boolean;
  /** Returns the operations that were applied. */
  revertStep(direction: HistoryDirection): Operation[];
  canUndo: boolean;
  canRedo: boolean;
};

export function useSheetOperations(threadId: string, model: WorkbookModel): SheetOperations {
  const { t } = useTranslation('spreadsheet');
  const submit = useSubmit(threadId);
  const showSnackbar = useSnackbar();
  const [steps, setSteps] = useState<Record<HistoryDirection, UndoStep[]>>({ undo: [], redo: [] });

  function reportProblem(message: string): void {
    playHaptic('error');
    showSnackbar({ message });
  }

  function submitStep(operations: readonly Operation[]): UndoStep | null {
    const step = createUndoStep(operations, model);
    const result = submit(operations);
    if (result.status === 'queued') return step;
    reportProblem(t(result.reason === 'forbidden' ? 'readOnly' : 'problems.refused'));
    return null;
  }

  const applyPlan = useStableCallback((plan: EditPlan) => {
    if ('problem' in plan) {
      reportProblem(t(`problems.${plan.problem}`, PROBLEM_VALUES));
      return false;
    }
    if (plan.operations.length === 0) return true;
    const step = submitStep(plan.operations);
    if (step) setSteps(({ undo }) => ({ undo: [...undo, step].slice(-MAX_STEP_COUNT), redo: [] }));
    return step !== null;
  });

  const revertStep = useStableCallback((direction: HistoryDirection) => {
    const step = steps[direction].at(-1);
    if (!step) return [];
    const operations = listUndoOperations(step, model);
    const reverseStep = operations.length > 0 ? submitStep(operations) : [];
    if (!reverseStep) return [];
    if (operations.length < step.length) showSnackbar({ message: t('problems.superseded') });
    const opposite = direction === 'undo' ? 'redo' : 'undo';
    setSteps({
      ...steps,
      [direction]: steps[direction].slice(0, -1),
      [opposite]: reverseStep.length > 0 ? [...steps[opposite], reverseStep] : steps[opposite],
    });
    return operations;
  });

  return { applyPlan, revertStep, canUndo: steps.undo.length > 0, canRedo: steps.redo.length > 0 };
}
