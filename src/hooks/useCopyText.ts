import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';

/** Returns a function that copies text to the clipboard and reports the outcome in a snackbar. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return async (text, confirmation = t('copied')) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showSnackbar({ message: isCopied ? confirmation : t('somethingWentWrong') });
  };
}
