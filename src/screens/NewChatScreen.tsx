import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomBar,
  Button,
  Card,
  DiscardDialog,
  FieldError,
  Header,
  Screen,
  ScreenScrollView,
  TextField,
} from '../components/common';
import { PersonSuggestions } from '../components/members/PersonSuggestions';
import { SelectedPeople } from '../components/members/SelectedPeople';
import { useSession } from '../context/SessionContext';
import type { Person } from '../domain/members/people';
import { useNewChat } from '../hooks/chat/useNewChat';
import { usePersonSearch } from '../hooks/members/usePersonSearch';
import { centeredColumn, spacing } from '../styles/theme';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'members', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const chat = useNewChat();
  const search = usePersonSearch([user, ...chat.people].map(({ email }) => email));
  const [threadIdToOpen, setThreadIdToOpen] = useState<string | null>(null);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const [nameFieldHeight, setNameFieldHeight] = useState(0);
  const isPartlyCreated = chat.error !== null && chat.threadId !== null;
  const hasInput = chat.name !== '' || chat.people.length > 0;

  usePreventRemove(hasInput && chat.threadId === null, ({ data }) => setLeaveAction(data.action));
  // An effect, so that the guard above is lifted before the screen is replaced.
  useEffect(() => {
    if (threadIdToOpen === null) return;
    navigation.dispatch(StackActions.replace('Thread', { threadId: threadIdToOpen }));
  }, [navigation, threadIdToOpen]);

  function selectPerson(person: Person): void {
    chat.selectPerson(person);
    search.changeQuery('');
  }

  /** Takes what is typed as a selection. Returns null if it does not name exactly one person. */
  function commitQuery(): Person[] | null {
    if (!search.hasQuery) return [];
    const person = search.resolveQuery();
    if (person) selectPerson(person);
    return person && [person];
  }

  async function createChat(): Promise<void> {
    const typedPeople = commitQuery();
    if (typedPeople) setThreadIdToOpen(await chat.createChat(typedPeople));
  }

  return (
    <Screen header={<Header title={t('newChat.title')} />}>
      {/* On a small phone the suggestions fit above the keyboard only without the name field. */}
      <ScreenScrollView targetOffset={search.hasQuery ? nameFieldHeight + spacing.lg : undefined}>
        <Card style={styles.form}>
          <View onLayout={({ nativeEvent }) => setNameFieldHeight(nativeEvent.layout.height)}>
            <TextField
              autoFocus
              label={t('newChat.name')}
              placeholder={t('newChat.namePlaceholder')}
              icon="forum-outline"
              editable={chat.threadId === null}
              value={chat.name}
              error={chat.nameError}
              onChangeText={chat.setName}
            />
          </View>
          <TextField
            label={t('newChat.members')}
            placeholder={t('members:searchPlaceholder')}
            icon="account-plus-outline"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            hint={chat.people.length === 0 && !search.hasQuery ? t('newChat.hint') : undefined}
            value={search.query}
            error={search.error}
            onChangeText={search.changeQuery}
            onSubmitEditing={commitQuery}
          />
          {chat.people.length > 0 && (
            <SelectedPeople people={chat.people} onRemove={chat.deselectPerson} />
          )}
        </Card>
        <PersonSuggestions
          people={search.suggestions}
          hasQuery={search.hasQuery && search.error === null}
          onAdd={selectPerson}
        />
      </ScreenScrollView>
      <BottomBar style={styles.footer}>
        {chat.error !== null && <FieldError message={chat.error} />}
        <Button
          label={t(isPartlyCreated ? 'common:retry' : 'newChat.create')}
          isLoading={chat.isCreating}
          onPress={createChat}
        />
        {isPartlyCreated && (
          <Button
            variant="text"
            label={t('newChat.openAnyway')}
            onPress={() => setThreadIdToOpen(chat.threadId)}
          />
        )}
      </BottomBar>
      {leaveAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
  footer: { ...centeredColumn, paddingHorizontal: spacing.gutter },
});
