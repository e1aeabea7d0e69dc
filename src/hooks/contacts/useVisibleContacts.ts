import { useState } from 'react';
import type { ContactsState } from '../../services/contacts/contactStore';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useContacts } from './useContacts';

/**
 * The contacts as of the last time that the screen was visible. A hidden list measures its rows as
 * empty, and would mount thousands of them during an import.
 */
export function useVisibleContacts(): ContactsState {
  const state = useContacts();
  const isVisible = useIsScreenVisible();
  const [visibleState, setVisibleState] = useState(state);
  if (isVisible && visibleState !== state) setVisibleState(state);
  return visibleState;
}
