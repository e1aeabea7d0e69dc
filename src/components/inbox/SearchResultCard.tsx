import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ThreadTarget } from '../../navigation/routes';
import { createPassage } from '../../domain/search';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SearchResult } from '../../services/search/searchThreads';
import { defineStyles, sizes, spacing, useStyles } from '../../styles/theme';
import { Card, Icon, Pressable, Text, ThreadTypeTile, type IconName } from '../common';
import type { TextProps } from '../common/Text';

const COLLAPSED_MATCH_COUNT = 3;
const TILE_SIZE = 32;

const matchIcons = {
  blocks: 'text',
  cells: 'table',
  tasks: 'checkbox-marked-circle-outline',
  messages: 'message-outline',
} as const satisfies Record<string, IconName>;

interface SearchResultCardProps {
  result: SearchResult;
  onOpen: (threadId: string, target?: ThreadTarget) => void;
}

export const SearchResultCard = memo(function SearchResultCard({
  result,
  onOpen,
}: SearchResultCardProps): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const { thread, terms, isTitleMatch, matches, matchCount } = result;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [thread.id]);
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  const extraLineCount = useIsLargeText() ? 1 : 0;
  const hiddenCount = matches.length - visibleMatches.length;

  return (
    <Card testID="search-result" style={styles.card}>
      <Pressable onPress={() => onOpen(thread.id)} style={styles.row}>
        <ThreadTypeTile type={thread.type} size={TILE_SIZE} />
        <HighlightedText
          text={thread.title}
          terms={isTitleMatch ? terms : []}
          variant="rowTitle"
          numberOfLines={1 + extraLineCount}
          style={styles.text}
        />
        <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
      </Pressable>
      {visibleMatches.map(({ target, label, text }) => (
        <Pressable
          key={target.id}
          onPress={() => onOpen(thread.id, target)}
          style={[styles.row, styles.divided]}
        >
          <View style={styles.matchIcon}>
            <Icon name={matchIcons[target.collection]} size={18} color="onSurfaceVariant" />
          </View>
          <View style={styles.text}>
            {label !== null && (
              <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
                {label}
              </Text>
            )}
            <HighlightedText text={text} terms={terms} numberOfLines={2 + extraLineCount} />
          </View>
        </Pressable>
      ))}
      {hiddenCount > 0 && (
        <Pressable
          onPress={() => setIsExpanded(true)}
          style={[styles.row, styles.divided, styles.footer]}
        >
          <Text variant="secondary" weight="semibold" color="primary">
            {t('search.showMore', { count: hiddenCount })}
          </Text>
        </Pressable>
      )}
      {isExpanded && matchCount > matches.length && (
        <View style={[styles.row, styles.divided, styles.footer]}>
          <Text variant="secondary" color="onSurfaceVariant">
            {t('search.truncated')}
          </Text>
        </View>
      )}
    </Card>
  );
});

interface HighlightedTextProps extends TextProps {
  text: string;
  terms: readonly string[];
}

function HighlightedText({
  text: fullText,
  terms,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Text {...textProps}>
      {createPassage(fullText, terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} weight="semibold" style={styles.highlight}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { padding: 0, marginBottom: spacing.sm, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  footer: { paddingLeft: TILE_SIZE + 2 * spacing.md },
  matchIcon: { width: TILE_SIZE, alignItems: 'center' },
  text: { flex: 1 },
  highlight: { backgroundColor: colors.highlight },
}));
