import type { ReactElement } from 'react';
import { NewSheet } from '../../components/inbox/NewSheet';
import { useNewThread } from '../../hooks/inbox/useNewThread';

export function NewThreadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { createThread, openImport } = useNewThread();
  return <NewSheet onCreate={createThread} onImport={openImport} onClose={onClose} />;
}
