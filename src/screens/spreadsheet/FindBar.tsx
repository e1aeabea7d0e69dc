import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, InputFrame, Text } from '../../components/common';
import { MAX_MATCH_COUNT } from '../../domain/spreadsheet/scanning';
import { useFind } from '../../hooks/spreadsheet/useFind';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { defineStyles, spacing, useStyles } from '../../styles/theme';

export function FindBar({ spreadsheet }: { spreadsheet: Spreadsheet }): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  const { workbook, embeddedSheetId, goToCell, setOverlay } = spreadsheet;
  const { query, setQuery, matchCount, matchIndex, stepMatch } = useFind(
    workbook,
    embeddedSheetId,
    goToCell,
  );
  const closeFind = (): void => setOverlay(null);
  useAndroidBack(closeFind);

  function describeMatches(): string {
    if (matchCount === null) return t('find.searching');
    if (matchCount === 0) return t('find.noMatches');
    const values = { index: matchIndex + 1, total: matchCount };
    return t(matchCount < MAX_MATCH_COUNT ? 'find.position' : 'find.positionOfMany', values);
  }

  const matchStatus = query !== '' && (
    <Text
      role="status"
      variant="caption"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.2}
      style={styles.status}
    >
      {describeMatches()}
    </Text>
  );
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <InputFrame
          aria-label={t('find.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          autoFocus
          placeholder={t('find.placeholder')}
          value={query}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={setQuery}
          onSubmitEditing={() => stepMatch(1)}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && closeFind()}
          trailing={matchStatus}
        />
      </View>
      <IconButton
        icon="chevron-up"
        label={t('find.previous')}
        isDisabled={!matchCount}
        onPress={() => stepMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('find.next')}
        isDisabled={!matchCount}
        onPress={() => stepMatch(1)}
      />
      <IconButton icon="close" label={t('find.close')} onPress={closeFind} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  field: { flex: 1, marginRight: spacing.xs },
  status: { flexShrink: 0 },
}));
