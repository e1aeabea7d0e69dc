import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../domain/api';
import type { ContactListRow } from '../../domain/contacts/contactList';
import { centeredColumn, spacing } from '../../styles/theme';
import { SectionLabel } from '../common';
import { ContactRow } from './ContactRow';
import { SECTION_INDEX_WIDTH, SectionIndex } from './SectionIndex';

/** About four screens. */
const MIN_INDEXED_ROW_COUNT = 50;

interface ContactListProps {
  rows: readonly ContactListRow[];
  header: ReactElement | null;
  onSelect: (contact: Contact) => void;
}

export function ContactList({ rows, header, onSelect }: ContactListProps): ReactElement {
  const list = useRef<FlashListRef<ContactListRow>>(null);
  const titles = useMemo(
    () => rows.flatMap((row) => (row.type === 'section' ? row.title : [])),
    [rows],
  );
  const hasIndex = rows.length >= MIN_INDEXED_ROW_COUNT && titles.length > 1;
  const columnStyle = [styles.column, hasIndex && styles.indexedColumn];

  function scrollToSection(title: string): void {
    const index = rows.findIndex((row) => row.type === 'section' && row.title === title);
    void list.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!hasIndex}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header && <View style={[columnStyle, styles.header]}>{header}</View>}
        renderItem={({ item: row }) => (
          <View style={columnStyle}>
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
      {hasIndex && <SectionIndex titles={titles} onSelect={scrollToSection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.xl },
  column: { ...centeredColumn, paddingHorizontal: spacing.gutter },
  indexedColumn: { paddingRight: SECTION_INDEX_WIDTH },
  header: { paddingTop: spacing.md },
});
