import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { ContactImportCounts } from '../../domain/contacts/planContactImport';
import {
  type AddressBookRefusal,
  importAddressBook,
} from '../../services/contacts/importAddressBook';
import type { PickedFile } from '../../services/files';

const EXTENSIONS = ['.vcf', '.csv'];

export type AddressBookImportState =
  | { step: 'idle' }
  | { step: 'importing'; fileName: string; progress: number }
  | { step: 'done'; fileName: string; counts: ContactImportCounts }
  | { step: 'refused'; reason: AddressBookRefusal }
  | { step: 'interrupted'; file: PickedFile };

interface AddressBookImport {
  state: AddressBookImportState;
  chooseFile: () => Promise<void>;
  importFile: (file: PickedFile) => Promise<void>;
  resetImport: () => void;
}

export function useAddressBookImport(): AddressBookImport {
  const { firebase, fileGateway } = useDependencies();
  const { user } = useSession();
  const [state, setState] = useState<AddressBookImportState>({ step: 'idle' });

  async function importFile(file: PickedFile): Promise<void> {
    const fileName = file.name;
    const showProgress = (progress: number): void =>
      setState({ step: 'importing', fileName, progress });
    showProgress(0);
    const result = await importAddressBook(firebase, user.id, file, showProgress).catch(() => null);
    if (!result) setState({ step: 'interrupted', file });
    else if (result.status === 'refused') setState({ step: 'refused', reason: result.reason });
    else setState({ step: 'done', fileName, counts: result.counts });
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await fileGateway.pickFile(EXTENSIONS);
      if (file) await importFile(file);
    } catch {
      setState({ step: 'refused', reason: 'unreadable' });
    }
  }

  return { state, chooseFile, importFile, resetImport: () => setState({ step: 'idle' }) };
}
