import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import type { ContactImportCounts } from '../../domain/contacts/planContactImport';
import type { TextEncoding } from '../../domain/import/encodings';
import {
  type AddressBookRefusal,
  importAddressBook,
} from '../../services/contacts/importAddressBook';
import type { PickedFile } from '../../services/files';

const EXTENSIONS = ['.vcf', '.csv'];

type AddressBookImportState =
  | { step: 'idle' }
  | { step: 'importing'; fileName: string }
  | { step: 'done'; fileName: string; counts: ContactImportCounts }
  | { step: 'refused'; refusal: AddressBookRefusal; file?: PickedFile }
  | { step: 'interrupted'; file: PickedFile; encoding?: TextEncoding };

interface AddressBookImport {
  state: AddressBookImportState;
  chooseFile: () => Promise<void>;
  importFile: (file: PickedFile, encoding?: TextEncoding) => Promise<void>;
  resetImport: () => void;
}

export function useAddressBookImport(): AddressBookImport {
  const { firebase, fileGateway } = useDependencies();
  const [state, setState] = useState<AddressBookImportState>({ step: 'idle' });

  async function importFile(file: PickedFile, encoding?: TextEncoding): Promise<void> {
    const fileName = file.name;
    setState({ step: 'importing', fileName });
    const result = await importAddressBook(firebase, file, encoding).catch(() => null);
    if (!result) setState({ step: 'interrupted', file, encoding });
    else if ('cause' in result) setState({ step: 'refused', refusal: result, file });
    else setState({ step: 'done', fileName, counts: result });
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await fileGateway.pickFile(EXTENSIONS);
      if (file) await importFile(file);
    } catch {
      setState({ step: 'refused', refusal: { cause: 'fileUnavailable' } });
    }
  }

  return { state, chooseFile, importFile, resetImport: () => setState({ step: 'idle' }) };
}
