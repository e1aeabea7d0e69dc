import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import type { RefusedEdit } from '../../sync/types';
import { BottomBar, BottomSheet, Button, Card, IconButton, Text } from '../common';

const MAX_LISTED_EDITS = 50;

interface RefusedEditsSheetProps {
  edits: readonly RefusedEdit[];
  onCopy: (text: string) => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function RefusedEditsSheet({
  edits,
  onCopy,
  onDiscard,
  onClose,
}: RefusedEditsSheetProps): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const allText = edits
    .map((edit) => edit.text)
    .filter(Boolean)
    .join('\n');
  const unlistedCount = edits.length - MAX_LISTED_EDITS;

  const footer = (
    <BottomBar style={styles.footer}>
      <Button
        variant="secondary"
        label={t('refused.discard')}
        onPress={onDiscard}
        style={styles.button}
      />
      {allText !== '' && (
        <Button
          icon="content-copy"
          label={t('refused.copyAll')}
          onPress={() => onCopy(allText)}
          style={styles.button}
        />
      )}
    </BottomBar>
  );

  return (
    <BottomSheet
      title={t('refused.title')}
      subtitle={t('refused.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      {edits.slice(0, MAX_LISTED_EDITS).map(({ id, reason, text }) => (
        <Card key={id} style={styles.edit}>
          <View style={styles.editText}>
            <Text variant="caption" weight="semibold" color="error">
              {t(`refused.reason.${reason}`)}
            </Text>
            {text !== '' && (
              <Text selectable numberOfLines={8}>
                {text}
              </Text>
            )}
          </View>
          {text !== '' && (
            <IconButton
              icon="content-copy"
              iconSize={20}
              color="onSurfaceVariant"
              label={t('common:copy')}
              onPress={() => onCopy(text)}
            />
          )}
        </Card>
      ))}
      {unlistedCount > 0 && (
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          {t('refused.unlisted', { count: unlistedCount })}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
  footer: { flexDirection: 'row', flexWrap: 'wrap-reverse', paddingHorizontal: spacing.gutter },
  edit: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  editText: { flex: 1, gap: spacing.xs },
});
