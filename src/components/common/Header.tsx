import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, spacing, useStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEADER_FONT_SCALE = 1.4;

interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
}

/** The header of a pushed screen, with a round back button. */
export function Header({
  title,
  subtitle,
  subtitleIcon,
  actions,
  onBack,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        variant="filled"
        icon="arrow-left"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <View style={styles.subtitleRow}>
            {subtitleIcon && <Icon name={subtitleIcon} size={14} color="onSurfaceVariant" />}
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      {actions}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  titles: { flex: 1, marginLeft: 10, marginRight: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
}));
