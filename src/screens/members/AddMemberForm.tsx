import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FieldError, SearchField, SegmentedControl, Text } from '../../components/common';
import { PersonSuggestions } from '../../components/members/PersonSuggestions';
import { grantableRoleSchema, type GrantableRole } from '../../domain/api';
import type { ThreadType } from '../../domain/entities';
import { suggestPeople, type Person } from '../../domain/members/people';
import { useKnownPeople } from '../../hooks/members/useKnownPeople';
import type { MemberActions } from '../../hooks/members/useMemberActions';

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
  const knownPeople = useKnownPeople();
  const [query, setQuery] = useState('');
  const [role, setRole] = useState<GrantableRole>('editor');
  const [hasStarted, setHasStarted] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const hasQuery = query.trim() !== '';
  const suggestions = suggestPeople(knownPeople, query, excludedEmails);

  function changeQuery(text: string): void {
    setQuery(text);
    setError(null);
  }

  async function addPerson(person: Person): Promise<void> {
    if (actions.busyEmail !== null) return;
    setError(null);
    const failure = await actions.addPerson(person, role);
    setError(failure);
    // The user may have started on the next name while the request ran.
    if (failure === null) setQuery((current) => (current === query ? '' : current));
  }

  // Return adds only an unambiguous match, because adding someone shows them the whole thread.
  function submitQuery(): void {
    const [person] = suggestions;
    if (!hasQuery) return;
    if (!person) setError(t('invalidEmail'));
    else if (suggestions.length === 1) void addPerson(person);
  }

  return (
    <>
      <Card style={styles.card}>
        <SearchField
          placeholder={t('searchPlaceholder')}
          inputMode="email"
          returnKeyType="done"
          submitBehavior="submit"
          value={query}
          onChangeText={changeQuery}
          onFocus={() => setHasStarted(true)}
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
      {(hasStarted || hasQuery) && (
        <PersonSuggestions
          people={suggestions}
          hasQuery={hasQuery && error === null}
          busyEmail={actions.busyEmail}
          onAdd={addPerson}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
