import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { searchFunctions } from '../../../domain/spreadsheet/editor/functionSearch';
import { FUNCTIONS, type FunctionInfo } from '../../../formula';
import { spacing } from '../../../styles/theme';
import { BottomSheet, SearchField } from '../../common';
import { FunctionList } from './FunctionList';

type FunctionSearchSheetProps = { onSelect(functionInfo: FunctionInfo): void; onClose(): void };

export function FunctionSearchSheet({ onSelect, onClose }: FunctionSearchSheetProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  return (
    <BottomSheet
      title={t('functions.title')}
      subtitle={t('functions.count', { count: FUNCTIONS.length })}
      height="full"
      onClose={onClose}
    >
      <FunctionSearch
        onSelect={(functionInfo) => {
          onClose();
          onSelect(functionInfo);
        }}
      />
    </BottomSheet>
  );
}

function FunctionSearch({ onSelect }: Pick<FunctionSearchSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const [query, setQuery] = useState('');
  const functions = searchFunctions(query);
  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('functions.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => functions[0] && onSelect(functions[0])}
        />
      </View>
      <View style={styles.list}>
        <FunctionList key={query} functions={functions} onSelect={onSelect} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { flex: 1, paddingHorizontal: spacing.xs },
});
