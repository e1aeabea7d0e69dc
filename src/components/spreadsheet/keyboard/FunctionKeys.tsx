import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  listFunctionsByPrefix,
  sortFunctions,
} from '../../../domain/spreadsheet/editor/functionSearch';
import { FUNCTIONS, type FunctionCategory, type FunctionInfo } from '../../../formula';
import { defineStyles, radii, spacing, useStyles } from '../../../styles/theme';
import { Chip } from '../../common';
import { HorizontalScrollView } from '../HorizontalScrollView';
import { FunctionList } from './FunctionList';
import { KEY_GAP } from './Key';

const CATEGORIES: readonly FunctionCategory[] = [
  'math',
  'statistics',
  'text',
  'date',
  'logical',
  'lookup',
  'financial',
  'information',
  'engineering',
  'database',
];

type FunctionGroup = FunctionCategory | 'matches' | 'recent';

type FunctionKeysProps = {
  /** The name being typed in the formula bar; "" if there is none. */
  namePrefix: string;
  recentFunctions: readonly FunctionInfo[];
  onSelect(functionInfo: FunctionInfo): void;
  onSearch(): void;
};

export function FunctionKeys({
  namePrefix,
  recentFunctions,
  onSelect,
  onSearch,
}: FunctionKeysProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  const [chosenGroup, setChosenGroup] = useState<FunctionGroup>('matches');
  const matches = namePrefix === '' ? [] : listFunctionsByPrefix(namePrefix);
  const groups: FunctionGroup[] = [
    ...(matches.length > 0 ? (['matches'] as const) : []),
    'recent',
    ...CATEGORIES,
  ];
  const group = groups.includes(chosenGroup) ? chosenGroup : 'recent';

  function listFunctions(): readonly FunctionInfo[] {
    if (group === 'matches') return matches;
    if (group === 'recent') return recentFunctions;
    return sortFunctions(FUNCTIONS.filter(({ category }) => category === group));
  }

  return (
    <>
      <HorizontalScrollView style={styles.chipScroller} contentContainerStyle={styles.chips}>
        <Chip
          icon="magnify"
          label={t('functions.search')}
          background="surface"
          onPress={onSearch}
        />
        {groups.map((name) => (
          <Chip
            key={name}
            label={t(`functions.groups.${name}`)}
            background="surface"
            isSelected={name === group}
            onPress={() => setChosenGroup(name)}
          />
        ))}
      </HorizontalScrollView>
      <View style={styles.list}>
        <FunctionList key={group} functions={listFunctions()} onSelect={onSelect} />
      </View>
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  chipScroller: { marginHorizontal: -spacing.sm },
  chips: { gap: KEY_GAP, paddingHorizontal: spacing.sm },
  list: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: KEY_GAP / 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
