import { useCallback, useEffect, useRef, useState } from 'react';

import type { SheetPosition } from '../../domain/spreadsheet';
import { findCells } from '../../domain/spreadsheet/scanning';
import { useSlicedTask } from './useSlicedTask';
import { useStableCallback } from './useStableCallback';
import type { WorkbookSnapshot } from './workbookStore';

export type Find = {
  query: string;
  setQuery(query: string): void;
  /** null while searching. */
  matchCount: number | null;
  matchIndex: number;
  stepMatch(step: 1 | -1): void;
};

/** Searches `onlySheetId`, or else every sheet, and reports the current match to `onMatch`. */
export function useFind(
  workbook: WorkbookSnapshot,
  onlySheetId: string | undefined,
  onMatch: (position: SheetPosition) => void,
): Find {
  // `stepCount` counts presses of next and previous, so that each one shows its match again.
  const [{ query, stepCount }, setSearch] = useState({ query: '', stepCount: 0 });
  const matches = useSlicedTask(
    useCallback(() => {
      const { model } = workbook;
      const sheetIds = onlySheetId ? [onlySheetId] : model.getLayout().sheets.map(({ id }) => id);
      return findCells(model, sheetIds, query);
    }, [workbook, onlySheetId, query]),
  );
  const matchCount = matches?.length ?? null;
  const matchIndex = matchCount ? ((stepCount % matchCount) + matchCount) % matchCount : 0;

  // A remote edit refreshes the matches without moving the selection.
  const shownSearchKey = useRef('');
  const showMatch = useStableCallback((searchKey: string) => {
    const match = matches?.[matchIndex];
    if (!matches || shownSearchKey.current === searchKey) return;
    shownSearchKey.current = searchKey;
    if (match) onMatch(match);
  });
  useEffect(() => showMatch(`${stepCount}:${query}`), [showMatch, query, stepCount, matches]);

  return {
    query,
    setQuery: (nextQuery) => setSearch({ query: nextQuery, stepCount: 0 }),
    matchCount,
    matchIndex,
    stepMatch: (step) => setSearch({ query, stepCount: stepCount + step }),
  };
}
