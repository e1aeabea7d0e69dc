import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSnackbar } from '../context/SnackbarContext';

/** Returns a function that hands `url` to the system and reports a failure to the user. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('chat');
  const showSnackbar = useSnackbar();
  return (url) => {
    Linking.openURL(url).catch(() => showSnackbar({ message: t('linkFailed') }));
  };
}
