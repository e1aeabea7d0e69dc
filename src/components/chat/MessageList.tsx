import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MessageRow } from '../../domain/chat/messageRows';
import {
  END_TOLERANCE,
  getDistanceFromEnd,
  useAutoScrollToEnd,
} from '../../hooks/chat/useAutoScrollToEnd';
import type { OlderEntitiesState } from '../../hooks/useOlderEntities';
import { useTargetHighlight } from '../../hooks/useTargetHighlight';
import { spacing } from '../../styles/theme';
import { JumpToLatestButton } from './JumpToLatestButton';
import type { MessageContext } from './MessageBody';
import { MessageItem } from './MessageItem';
import { OlderMessagesStatus } from './OlderMessagesStatus';

const ROWS_ABOVE_TARGET = 2;
const JUMP_BUTTON_DISTANCE = 240;
// The list follows new messages only while it is within a tenth of a screen of the end.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.1 };

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  ref?: Ref<MessageListHandle>;
  rows: readonly MessageRow[];
  context: MessageContext;
  targetMessageId?: string;
  unreadCount: number;
  olderState: OlderEntitiesState;
  onLoadOlder: () => void;
  onLastVisibleChange: (messageId: string) => void;
}

function getRowKey(row: MessageRow): string {
  return row.message.id;
}

export function MessageList({
  ref,
  rows,
  context,
  targetMessageId,
  unreadCount,
  olderState,
  onLoadOlder,
  onLastVisibleChange,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const targetIndex = rows.findIndex((row) => row.message.id === targetMessageId);
  // Both indexes are -1 for the end of the list.
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(() =>
    targetIndex === -1
      ? rows.findIndex((row) => row.isFirstUnread)
      : Math.max(0, targetIndex - ROWS_ABOVE_TARGET),
  );
  // FlashList loses its position when its width changes, so a rotation mounts it again.
  const { width } = useWindowDimensions();
  const [mount, setMount] = useState({ width, initialIndex: firstVisibleIndex });
  if (mount.width !== width) setMount({ width, initialIndex: firstVisibleIndex });
  const { highlightedId, onLoad } = useTargetHighlight(listRef, targetMessageId, targetIndex);
  const handleLayout = useAutoScrollToEnd(listRef);

  const scrollToLatest = useCallback(() => listRef.current?.scrollToEnd({ animated: true }), []);
  useImperativeHandle(ref, () => ({ scrollToLatest }), [scrollToLatest]);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<MessageRow>) => (
      <MessageItem {...item} context={context} isHighlighted={item.message.id === highlightedId} />
    ),
    [context, highlightedId],
  );

  function reportPosition(): void {
    const list = listRef.current;
    if (!list) return;
    const distanceFromEnd = getDistanceFromEnd(list, list.getWindowSize().height);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    setIsFarFromEnd(distanceFromEnd > JUMP_BUTTON_DISTANCE);
    setFirstVisibleIndex(distanceFromEnd > END_TOLERANCE ? startIndex : -1);
    const lastVisibleRow = rows[endIndex];
    if (lastVisibleRow) onLastVisibleChange(lastVisibleRow.message.id);
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <FlashList
        key={mount.width}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialScrollIndex={mount.initialIndex === -1 ? undefined : mount.initialIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={<OlderMessagesStatus state={olderState} onRetry={onLoadOlder} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        onLoad={onLoad}
        onScroll={reportPosition}
        onCommitLayoutEffect={reportPosition}
      />
      {isFarFromEnd && <JumpToLatestButton unreadCount={unreadCount} onPress={scrollToLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.sm },
});
