import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

interface InsetOverrideProps {
  /** An edge that a neighbouring view already keeps clear, or null for none. */
  coveredEdge: keyof EdgeInsets | null;
  children: ReactNode;
}

export function InsetOverride({ coveredEdge, children }: InsetOverrideProps): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (coveredEdge ? { ...insets, [coveredEdge]: 0 } : insets),
    [insets, coveredEdge],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
