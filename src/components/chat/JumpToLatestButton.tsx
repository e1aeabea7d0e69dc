import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles, radii, shadows, sizes, spacing, useStyles } from '../../styles/theme';
import { describeUnreadCount } from '../../utils/describeUnreadCount';
import { Badge, Icon, Pressable } from '../common';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

/** Floats over the bottom of the message list. */
export function JumpToLatestButton({
  unreadCount,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  return (
    <Pressable
      testID="jump-to-latest"
      aria-label={t('jumpToLatest')}
      accessibilityValue={describeUnreadCount(unreadCount)}
      onPress={onPress}
      style={styles.button}
    >
      <Badge count={unreadCount} style={styles.badge} />
      <Icon name="chevron-down" />
    </Pressable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  badge: { marginLeft: 2 },
}));
