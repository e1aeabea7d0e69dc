import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THREAD_TYPES, type ThreadType } from '../../domain/entities';
import { spacing } from '../../styles/theme';
import { BottomSheet, Card, Row, Text, ThreadTypeTile } from '../common';

interface NewSheetProps {
  onCreate: (type: ThreadType) => void;
  onImport: () => void;
  onClose: () => void;
}

export function NewSheet({ onCreate, onImport, onClose }: NewSheetProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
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
            style={styles.option}
          >
            <ThreadTypeTile type={type} />
            <Text variant="rowTitle" style={styles.name}>
              {t(`common:threadType.${type}`)}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant">
              {t(`new.description.${type}`)}
            </Text>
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
  option: { flexGrow: 1, flexBasis: '40%', padding: 14 },
  name: { marginTop: 10 },
  importRow: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
