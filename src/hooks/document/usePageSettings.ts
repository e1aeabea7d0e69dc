import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PageSettings } from '../../editor/protocol';
import { fontScaleLimits, useAppTheme } from '../../styles/theme';

/** The app's theme, text size and strings, for the editor page. */
export function usePageSettings(isEditable: boolean): PageSettings {
  const { t } = useTranslation('document');
  const theme = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.content);
  return useMemo(() => {
    const { elevation, ...colors } = theme.colors;
    const placeholder = t(isEditable ? 'placeholder' : 'readOnlyPlaceholder');
    const labels = { title: t('titleField'), body: t('bodyField'), placeholder };
    return { isEditable, isDark: theme.dark, fontScale, colors, labels };
  }, [fontScale, isEditable, t, theme]);
}
