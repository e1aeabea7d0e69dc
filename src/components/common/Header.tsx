import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, sizes, spacing, useStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
  /** Makes the title a button. `hint` tells a screen reader what it does. */
  titleAction?: { hint: string; onPress: () => void };
}

/** The header of a pushed screen, with a round back button. */
export function Header({
  title,
  subtitle,
  subtitleIcon,
  actions,
  onBack,
  titleAction,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const titles = (
    <>
      <Text role="heading" variant="header" numberOfLines={1}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <View style={styles.subtitleRow}>
          {subtitleIcon && <Icon isInline name={subtitleIcon} size={14} color="onSurfaceVariant" />}
          <Subtitle variant="caption" style={styles.subtitle}>
            {subtitle}
          </Subtitle>
        </View>
      )}
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton
        variant="filled"
        icon="arrow-left"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {titleAction ? (
        <Pressable
          aria-label={title}
          accessibilityValue={{ text: subtitle }}
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Pressable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  titles: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: spacing.xs,
    paddingLeft: 6,
    borderRadius: radii.small,
  },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
}));
