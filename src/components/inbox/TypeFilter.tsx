import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { InboxFilter } from '../../context/InboxContext';
import { THREAD_TYPES } from '../../domain/entities';
import { spacing } from '../../styles/theme';
import { Chip } from '../common';

// Small enough that the last chip shows at the edge of a 390-point screen.
const CHIP_GAP = 6;
const FILTERS: readonly InboxFilter[] = ['all', ...THREAD_TYPES];

interface TypeFilterProps {
  value: InboxFilter;
  /** Wraps the chips instead of scrolling them, which a mouse cannot do. */
  isWrapped: boolean;
  onChange: (filter: InboxFilter) => void;
}

export function TypeFilter({ value, isWrapped, onChange }: TypeFilterProps): ReactElement {
  const { t } = useTranslation('inbox');
  const chips = FILTERS.map((filter) => (
    <Chip
      key={filter}
      label={t(`filters.${filter}`)}
      isSelected={filter === value}
      onPress={() => onChange(filter)}
    />
  ));

  if (isWrapped) return <View style={styles.wrapped}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and their touch targets overlap the header's padding.
  scroller: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHIP_GAP,
    marginVertical: -spacing.xs,
  },
  chips: { gap: CHIP_GAP, paddingHorizontal: spacing.gutter },
});
