import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { displayNameSchema } from '../../domain/api';
import { commitProfile } from '../../services/authentication';
import { useOnlineAction } from '../useOnlineAction';

interface DisplayNameForm {
  name: string;
  nameError: string | null;
  saveError: string | null;
  isSaving: boolean;
  changeName: (name: string) => void;
  saveName: () => void;
}

/** The form stays until the server has the name, since other members read it from there. */
export function useDisplayNameForm(): DisplayNameForm {
  const { t } = useTranslation('signIn');
  const { firebase } = useDependencies();
  const { user } = useSession();
  const { isRunning, error, runAction } = useOnlineAction();
  const [name, changeName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { data: displayName } = displayNameSchema.safeParse(name);

  function saveName(): void {
    setWasSubmitted(true);
    if (displayName === undefined || isRunning) return;
    void runAction(() => commitProfile(firebase, user.id, { displayName }));
  }

  return {
    name,
    nameError: wasSubmitted && displayName === undefined ? t('name.required') : null,
    saveError: error,
    isSaving: isRunning,
    changeName,
    saveName,
  };
}
