import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../domain/api';
import { fontScaleLimits, spacing } from '../../styles/theme';
import { Avatar, Card, Icon, Text } from '../common';

export function ProfileCard({ user, onPress }: { user: User; onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Card
      aria-label={`${t('profile.title')}, ${user.displayName}, ${user.email}`}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={user.displayName} colorKey={user.id} imageUrl={user.avatarUrl} size={56} />
      <View style={styles.text}>
        <Text variant="header" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {user.email}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
