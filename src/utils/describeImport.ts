import { MAX_CONTACT_COUNT } from '../domain/contacts/contact';
import type { ImportFailure } from '../domain/import/importFailure';
import { type ImportWarning, isAdaptation } from '../domain/import/importWarning';
import { IMPORT_LIMITS } from '../domain/import/limits';
import { i18n } from '../locales';
import type { AddressBookRefusal } from '../services/contacts/importAddressBook';
import { formatFileSize } from './formatFileSize';

const t = i18n.getFixedT(null, 'import');

/** The line under "Could not read this file". */
export function describeFailure(failure: ImportFailure): string {
  const limit = 'limit' in failure ? failure.limit : 0;
  const rowNumber = 'rowNumber' in failure ? failure.rowNumber : 0;
  return t(`failure.${failure.cause}`, { limit, rowNumber, size: formatFileSize(limit) });
}

/** `detail` says what became of content that was adapted, and is absent for an omission. */
export function describeWarning({ kind, count }: ImportWarning): {
  title: string;
  detail?: string;
} {
  const title = t(`warning.${kind}`, { count });
  return isAdaptation(kind) ? { title, detail: t(`adaptation.${kind}`) } : { title };
}

export function describeAddressBookRefusal(refusal: AddressBookRefusal): {
  title: string;
  message: string;
} {
  const title = t('failureTitle');
  switch (refusal.cause) {
    case 'empty':
    case 'notText':
    case 'unclosedQuote':
    case 'unknownEncoding':
      return { title, message: describeFailure(refusal) };
    case 'fileUnavailable':
      return { title, message: t('pickerFailed') };
    case 'noEmailColumn':
      return { title, message: i18n.t('contacts:import.refused.unsupported') };
    case 'fileTooLarge':
    case 'tooManyContacts': {
      const key = `contacts:import.refused.${refusal.cause}` as const;
      const size = formatFileSize(IMPORT_LIMITS.fileByteCount);
      return {
        title: i18n.t(`${key}.title`),
        message: i18n.t(`${key}.message`, { size, contactCount: MAX_CONTACT_COUNT }),
      };
    }
  }
}
