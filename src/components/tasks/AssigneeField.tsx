import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getShortNames } from '../../domain/chat/mentions';
import type { Membership } from '../../domain/entities';
import { matchesPerson, sortMembers, toPerson } from '../../domain/members/people';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { IconAvatar, Pressable, SearchField, Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';

const AVATAR_SIZE = 44;
const MAX_MEMBERS_WITHOUT_SEARCH = 8;

interface AssigneeOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function AssigneeOption({
  label,
  isSelected,
  onPress,
  children,
}: AssigneeOptionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface AssigneeFieldProps {
  members: readonly Membership[];
  userId: string;
  value: string | null;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({
  members,
  userId,
  value,
  onChange,
}: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const shortNames = getShortNames(members);
  const matches = sortMembers(members, userId).filter((member) =>
    matchesPerson(toPerson(member), query),
  );

  return (
    <View style={styles.field}>
      {members.length > MAX_MEMBERS_WITHOUT_SEARCH && (
        <SearchField placeholder={t('sheet.searchMembers')} value={query} onChangeText={setQuery} />
      )}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('sheet.assignee')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.options}
        contentContainerStyle={styles.optionsContent}
      >
        <AssigneeOption
          label={t('sheet.unassigned')}
          isSelected={!members.some((member) => member.userId === value)}
          onPress={() => onChange(null)}
        >
          <IconAvatar icon="account-off-outline" size={AVATAR_SIZE} />
        </AssigneeOption>
        {matches.map((member) => (
          <AssigneeOption
            key={member.userId}
            label={
              member.userId === userId ? t('common:you') : (shortNames.get(member.userId) ?? '')
            }
            isSelected={member.userId === value}
            onPress={() => onChange(member.userId)}
          >
            <MemberAvatar member={member} size={AVATAR_SIZE} />
          </AssigneeOption>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  options: { marginHorizontal: -spacing.gutter },
  optionsContent: { paddingHorizontal: spacing.sm },
  option: {
    minWidth: 68,
    maxWidth: 140,
    alignItems: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: radii.round },
  selectedRing: { borderColor: colors.primary },
}));
