import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { displayNameSchema } from '../../domain/api';
import { commitProfile } from '../../services/authentication';
import { pickProfilePhoto } from '../../services/settings/profilePhoto';
import { useOnlineAction } from '../useOnlineAction';

interface ProfileForm {
  name: string;
  avatarUrl: string | null;
  isEdited: boolean;
  isSaving: boolean;
  isSaved: boolean;
  nameError: string | null;
  photoError: string | null;
  saveError: string | null;
  changeName: (name: string) => void;
  choosePhoto: () => Promise<void>;
  removePhoto: () => void;
  saveProfile: () => Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const { t } = useTranslation('settings');
  const { firebase } = useDependencies();
  const { user } = useSession();
  const { isRunning, error, runAction } = useOnlineAction();
  const [name, changeName] = useState(user.displayName);
  const [avatarUrl, setAvatarUrl] = useState(user.avatarUrl);
  const [photoError, setPhotoError] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { data: displayName } = displayNameSchema.safeParse(name);

  async function choosePhoto(): Promise<void> {
    setPhotoError(null);
    try {
      const photoUrl = await pickProfilePhoto();
      if (photoUrl) setAvatarUrl(photoUrl);
    } catch {
      setPhotoError(t('profile.photoFailed'));
    }
  }

  async function saveProfile(): Promise<void> {
    setWasSubmitted(true);
    if (displayName === undefined) return;
    await runAction(async () => {
      await commitProfile(firebase, user.id, { displayName, avatarUrl });
      setIsSaved(true);
    });
  }

  return {
    name,
    avatarUrl,
    isEdited: name.trim() !== user.displayName || avatarUrl !== user.avatarUrl,
    isSaving: isRunning,
    isSaved,
    nameError: wasSubmitted && displayName === undefined ? t('profile.nameRequired') : null,
    photoError,
    saveError: error,
    changeName,
    choosePhoto,
    removePhoto: () => setAvatarUrl(null),
    saveProfile,
  };
}
