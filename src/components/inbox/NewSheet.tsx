import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THREAD_TYPES, type ThreadType } from '../../domain/entities';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { BottomSheet, Card, Row, Text, ThreadTypeTile } from '../common';

interface NewSheetProps {
  onCreate: (type: ThreadType) => void;
  onImport: () => void;
  onClose: () => void;
}

export function NewSheet({ onCreate, onImport, onClose }: NewSheetProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const isLargeText = useIsLargeText();
  return (
    <BottomSheet title={t('new.title')} onClose={onClose}>
      <View style={styles.grid}>
        {THREAD_TYPES.map((type) => (
          <Card
            key={type}
            aria-label={t(`common:threadType.${type}`)}
            onPress={() => {
              onClose();
              onCreate(type);
            }}
            style={isLargeText ? styles.optionRow : styles.optionTile}
          >
            <ThreadTypeTile type={type} />
            <View style={styles.text}>
              <Text variant="rowTitle">{t(`common:threadType.${type}`)}</Text>
              <Text variant="secondary" color="onSurfaceVariant">
                {t(`new.description.${type}`)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
      <View style={styles.importRow}>
        <Row
          icon="tray-arrow-down"
          tone="neutral"
          title={t('new.import')}
          onPress={() => {
            onClose();
            onImport();
          }}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  optionTile: { flexGrow: 1, flexBasis: '40%', gap: 10, padding: 14 },
  optionRow: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  importRow: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
