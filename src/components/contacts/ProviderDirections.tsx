import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { Icon, Pressable, Row, RowGroup, Text } from '../common';
import { ROW_TILE_SIZE } from '../common/Row';

const PROVIDERS = [
  { id: 'gmail', icon: 'gmail', tone: 'error' },
  { id: 'outlook', icon: 'microsoft-outlook', tone: 'document' },
  { id: 'yahoo', icon: 'yahoo', tone: 'chat' },
  { id: 'iphone', icon: 'apple', tone: 'neutral' },
  { id: 'android', icon: 'android', tone: 'primary' },
] as const;

/** The steps that export an address book from each provider, one provider expanded at a time. */
export function ProviderDirections(): ReactElement {
  const { t } = useTranslation('contacts');
  const [expandedId, setExpandedId] = useState<string | null>(PROVIDERS[0].id);

  return (
    <RowGroup label={t('import.directionsLabel')}>
      {PROVIDERS.map(({ id, icon, tone }) => {
        const isExpanded = id === expandedId;
        const chevron = isExpanded ? 'chevron-up' : 'chevron-down';
        return (
          <View key={id}>
            <Pressable
              aria-expanded={isExpanded}
              onPress={() => setExpandedId(isExpanded ? null : id)}
              style={styles.toggle}
            >
              <Row
                icon={icon}
                tone={tone}
                title={t(`import.providers.${id}.name`)}
                trailing={<Icon name={chevron} size={20} color="onSurfaceVariant" />}
              />
            </Pressable>
            {isExpanded && (
              <Steps steps={t(`import.providers.${id}.steps`, { returnObjects: true })} />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View style={styles.steps}>
      {steps.map((step, stepIndex) => (
        <View key={step} style={styles.step}>
          <Text variant="secondary" weight="bold" color="primary" isCentered style={styles.number}>
            {stepIndex + 1}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { outlineOffset: -2 },
  steps: { gap: 6, padding: spacing.md, paddingTop: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  number: { width: ROW_TILE_SIZE },
  text: { flex: 1 },
});
