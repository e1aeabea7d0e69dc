import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Person } from '../../domain/members/people';
import { getPersonLabel } from '../../domain/names';
import { defineStyles, radii, sizes, spacing, useStyles } from '../../styles/theme';
import { Avatar, Icon, Pressable, Text } from '../common';

interface SelectedPeopleProps {
  people: readonly Person[];
  onRemove: (email: string) => void;
}

export function SelectedPeople({ people, onRemove }: SelectedPeopleProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {people.map((person) => (
        <Pressable
          key={person.email}
          aria-label={t('newChat.removePerson', { name: getPersonLabel(person) })}
          onPress={() => onRemove(person.email)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <Avatar
              name={getPersonLabel(person)}
              colorKey={person.userId ?? person.email}
              imageUrl={person.avatarUrl}
              size={26}
            />
            <Text variant="secondary" weight="semibold" numberOfLines={1} style={styles.name}>
              {getPersonLabel(person)}
            </Text>
            <Icon name="close" size={16} color="onSurfaceVariant" />
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingRight: 10,
    borderRadius: radii.round,
    backgroundColor: colors.primaryContainer,
  },
  name: { flexShrink: 1 },
}));
