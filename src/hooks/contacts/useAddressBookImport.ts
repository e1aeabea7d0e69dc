import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import type { ContactImportCounts } from '../../domain/contacts/planContactImport';
import {
  type AddressBookRefusal,
  importAddressBook,
} from '../../services/contacts/importAddressBook';
import type { PickedFile } from '../../services/files';

const EXTENSIONS = ['.vcf', '.csv'];

export type AddressBookImportState =
  | { step: 'idle' }
  | { step: 'importing'; fileName: string }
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
  const [state, setState] = useState<AddressBookImportState>({ step: 'idle' });

  async function importFile(file: PickedFile): Promise<void> {
    const fileName = file.name;
    setState({ step: 'importing', fileName });
    const result = await importAddressBook(firebase, file).catch(() => null);
    if (!result) setState({ step: 'interrupted', file });
    else if (result.status === 'done') setState({ step: 'done', fileName, counts: result.counts });
    else setState({ step: 'refused', reason: result.status });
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
