import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Contact } from '../../domain/api';
import { getPersonLabel } from '../../domain/names';
import { deleteContact, saveContact } from '../../services/contacts/contactWrites';
import { useOnlineAction } from '../useOnlineAction';

/** Returns a function that deletes a contact and offers Undo. */
export function useContactDeletion(): (contact: Contact) => Promise<void> {
  const { t } = useTranslation('contacts');
  const { firebase } = useDependencies();
  const { runAction } = useOnlineAction();
  const showSnackbar = useSnackbar();

  async function restoreContact(contact: Contact): Promise<void> {
    const failure = await runAction(() => saveContact(firebase, contact));
    if (failure) showSnackbar({ message: failure, onUndo: () => restoreContact(contact) });
  }

  return async (contact) => {
    const failure = await runAction(async () => {
      await deleteContact(firebase, contact.id);
      showSnackbar({
        message: t('deleted', { name: getPersonLabel(contact) }),
        onUndo: () => restoreContact(contact),
      });
    });
    if (failure) showSnackbar({ message: failure });
  };
}
