import { useEffect, useMemo, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { COMMON_FUNCTION_NAMES } from '../../domain/spreadsheet/editor/functionSearch';
import { findFunction, type FunctionInfo } from '../../formula';
import { getAccountKeyPrefix } from '../../sync/storage/accountStorage';

const RECENT_FUNCTION_COUNT = 12;

type RecentFunctions = {
  /** The latest first, followed by common functions. */
  functions: FunctionInfo[];
  addFunction(name: string): void;
};

function mergeNames(first: readonly string[], second: readonly string[]): string[] {
  return [...new Set([...first, ...second])].slice(0, RECENT_FUNCTION_COUNT);
}

/** Kept on the device for the account. A storage failure only loses the order of this list. */
export function useRecentFunctions(): RecentFunctions {
  const { storage } = useDependencies();
  const storageKey = `${getAccountKeyPrefix(useSession().syncClient.userId)}spreadsheet:recentFunctions`;
  const [names, setNames] = useState<readonly string[]>(COMMON_FUNCTION_NAMES);

  useEffect(() => {
    storage.getItem(storageKey).then(
      (text) => text && setNames((current) => mergeNames(text.split(','), current)),
      () => undefined,
    );
  }, [storage, storageKey]);

  function addFunction(name: string): void {
    const nextNames = mergeNames([name], names);
    setNames(nextNames);
    storage.setItem(storageKey, nextNames.join(',')).catch(() => undefined);
  }

  const functions = useMemo(() => names.flatMap((name) => findFunction(name) ?? []), [names]);
  return { functions, addFunction };
}
