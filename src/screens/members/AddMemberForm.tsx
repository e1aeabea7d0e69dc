import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FieldError, SearchField, SegmentedControl, Text } from '../../components/common';
import { PersonSuggestions } from '../../components/members/PersonSuggestions';
import { grantableRoleSchema, type GrantableRole } from '../../domain/api';
import type { ThreadType } from '../../domain/entities';
import type { Person } from '../../domain/members/people';
import type { MemberActions } from '../../hooks/members/useMemberActions';
import { usePersonSearch } from '../../hooks/members/usePersonSearch';

interface AddMemberFormProps {
  threadType: ThreadType;
  /** The addresses of members and invitees, who are not suggested. */
  excludedEmails: readonly string[];
  actions: MemberActions;
}

export function AddMemberForm({
  threadType,
  excludedEmails,
  actions,
}: AddMemberFormProps): ReactElement {
  const { t } = useTranslation('members');
  const search = usePersonSearch(excludedEmails);
  const { error, hasQuery } = search;
  const [role, setRole] = useState<GrantableRole>('editor');
  const [hasBeenFocused, setHasBeenFocused] = useState(false);

  async function addPerson(person: Person): Promise<void> {
    if (actions.busyEmail !== null) return;
    search.setError(null);
    const failure = await actions.addPerson(person, role);
    search.setError(failure);
    if (failure === null) search.clearQuery();
  }

  function submitQuery(): void {
    const person = hasQuery && search.resolveQuery();
    if (person) void addPerson(person);
  }

  return (
    <>
      <Card style={styles.card}>
        <SearchField
          placeholder={t('searchPlaceholder')}
          inputMode="email"
          returnKeyType="done"
          submitBehavior="submit"
          value={search.query}
          onChangeText={search.changeQuery}
          onFocus={() => setHasBeenFocused(true)}
          onSubmitEditing={submitQuery}
        />
        {error !== null && <FieldError message={error} />}
        <SegmentedControl
          label={t('roleLabel')}
          options={grantableRoleSchema.options.map((value) => ({
            value,
            label: t(`access.${value}`),
          }))}
          value={role}
          onChange={setRole}
        />
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`roleHint.${role}`, {
            context: threadType,
            threadNoun: t(`threadNoun.${threadType}`),
          })}
        </Text>
      </Card>
      {(hasBeenFocused || hasQuery) && (
        <PersonSuggestions
          people={search.suggestions}
          hasQuery={hasQuery && error === null}
          busyEmail={actions.busyEmail}
          onAdd={addPerson}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
