import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Person } from '../../domain/members/people';
import { getPersonLabel } from '../../domain/names';
import { spacing, useAppTheme } from '../../styles/theme';
import { Avatar, IconAvatar, Pill, Pressable, RowGroup, Text } from '../common';
import { PERSON_AVATAR_SIZE, PersonRow } from './PersonRow';

interface PersonSuggestionsProps {
  people: readonly Person[];
  hasQuery: boolean;
  /** The address that is being added. */
  busyEmail?: string | null;
  onAdd: (person: Person) => void;
}

export function PersonSuggestions({
  people,
  hasQuery,
  busyEmail,
  onAdd,
}: PersonSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('members');
  const { colors } = useAppTheme();
  if (people.length === 0) {
    return hasQuery ? (
      <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.noMatches}>
        {t('noMatches')}
      </Text>
    ) : null;
  }
  return (
    <RowGroup label={t('suggestions')} leadingWidth={PERSON_AVATAR_SIZE}>
      {people.map((person) => {
        const { email, name, userId, avatarUrl } = person;
        return (
          <Pressable
            key={email}
            aria-label={t('addPerson', { name: getPersonLabel(person) })}
            onPress={() => onAdd(person)}
          >
            <PersonRow
              avatar={
                name ? (
                  <Avatar name={name} colorKey={userId ?? email} imageUrl={avatarUrl} />
                ) : (
                  <IconAvatar icon="email-outline" />
                )
              }
              title={getPersonLabel(person)}
              subtitle={name ? email : t('newAddress')}
              status={
                busyEmail === email ? (
                  <ActivityIndicator color={colors.primary} />
                ) : (
                  <Pill label={t('add')} icon="plus" tone="primary" />
                )
              }
            />
          </Pressable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  noMatches: { paddingTop: spacing.gutter, paddingHorizontal: spacing.gutter },
});
