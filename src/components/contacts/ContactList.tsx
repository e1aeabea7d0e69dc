import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../domain/api';
import type { ContactListRow } from '../../domain/contacts/contactList';
import { sizes, spacing } from '../../styles/theme';
import { SectionLabel } from '../common';
import { ContactRow } from './ContactRow';

interface ContactListProps {
  rows: readonly ContactListRow[];
  header: ReactElement | null;
  onSelect: (contact: Contact) => void;
}

export function ContactList({ rows, header, onSelect }: ContactListProps): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={[styles.column, styles.header]}>{header}</View>}
      renderItem={({ item: row }) => (
        <View style={styles.column}>
          {row.type === 'section' ? (
            <SectionLabel label={row.title} />
          ) : (
            <ContactRow
              contact={row.contact}
              isFirst={row.isFirst}
              isLast={row.isLast}
              onSelect={onSelect}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  header: { paddingTop: spacing.md },
});
