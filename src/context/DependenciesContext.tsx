import { createContext, use } from 'react';

import type { Dependencies } from '../services/dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}
