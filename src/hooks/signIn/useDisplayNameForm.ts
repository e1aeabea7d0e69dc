import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { displayNameSchema } from '../../domain/api';
import { updateProfile } from '../../services/authentication';

interface DisplayNameForm {
  name: string;
  error: string | null;
  changeName: (name: string) => void;
  saveName: () => void;
}

export function useDisplayNameForm(): DisplayNameForm {
  const { t } = useTranslation(['signIn', 'common']);
  const { firebase } = useDependencies();
  const { user } = useSession();
  const showSnackbar = useSnackbar();
  const [name, changeName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { data: displayName } = displayNameSchema.safeParse(name);

  function saveName(): void {
    setWasSubmitted(true);
    if (displayName === undefined) return;
    // The session shows the name at once. A refusal reverts it, which brings this form back.
    updateProfile(firebase, user.id, { displayName }).catch(() =>
      showSnackbar({ message: t('common:somethingWentWrong') }),
    );
  }

  const error = wasSubmitted && displayName === undefined ? t('name.required') : null;
  return { name, error, changeName, saveName };
}
