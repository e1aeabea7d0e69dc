import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Snackbar, type SnackbarContent } from '../components/common/Snackbar';

type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const dismissSnackbar = useCallback(() => setContent(null), []);
  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && <Snackbar content={content} onDismiss={dismissSnackbar} />}
    </SnackbarContext>
  );
}

/** Returns a function that shows a snackbar in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}
