import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Membership, Message } from '../../domain/entities';
import { createExcerpt } from '../../domain/text';
import {
  defineStyles,
  fontScaleLimits,
  radii,
  shadows,
  spacing,
  useStyles,
} from '../../styles/theme';
import { describeMember } from '../../utils/describeMember';
import { describeUnreadCount } from '../../utils/describeUnreadCount';
import { Badge, Pressable, SheetHandle, Subtitle, Text, ThreadTypeTile } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';

const AVATAR_SIZE = 34;

interface ChatPreviewBarProps {
  /** False while the thread's messages are not on the device. */
  isLoaded: boolean;
  lastMessage: Message | undefined;
  author: Membership | undefined;
  isOwnMessage: boolean;
  unreadCount: number;
  onOpen: () => void;
}

/** The collapsed chat sheet. A press or an upward fling opens it. */
export function ChatPreviewBar({
  isLoaded,
  lastMessage,
  author,
  isOwnMessage,
  unreadCount,
  onOpen,
}: ChatPreviewBarProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const flingGesture = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onOpen);
  const preview = lastMessage
    ? t('previewMessage', {
        name: isOwnMessage ? t('common:you') : describeMember(author),
        text: createExcerpt(lastMessage.text),
      })
    : t(isLoaded ? 'previewEmpty' : 'previewNotLoaded');

  return (
    <GestureDetector gesture={flingGesture}>
      <View collapsable={false} style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <Pressable
          aria-label={t('openChat')}
          accessibilityValue={describeUnreadCount(unreadCount)}
          accessibilityHint={preview}
          onPress={onOpen}
          style={styles.button}
        >
          <SheetHandle />
          <View style={styles.row}>
            {lastMessage ? (
              <MemberAvatar member={author} size={AVATAR_SIZE} />
            ) : (
              <ThreadTypeTile type="chat" size={AVATAR_SIZE} />
            )}
            <View style={styles.titles}>
              <Text
                variant="secondary"
                weight="bold"
                maxFontSizeMultiplier={fontScaleLimits.chrome}
              >
                {t('title')}
              </Text>
              <Subtitle>{preview}</Subtitle>
            </View>
            <Badge count={unreadCount} />
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outlineVariant,
    marginHorizontal: -1,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  button: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
