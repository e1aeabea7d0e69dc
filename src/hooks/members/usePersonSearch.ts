import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestPeople, type Person } from '../../domain/members/people';
import { useKnownPeople } from './useKnownPeople';

interface PersonSearch {
  query: string;
  hasQuery: boolean;
  suggestions: readonly Person[];
  error: string | null;
  changeQuery: (query: string) => void;
  /** Clears the query, unless the user has typed another since this render. */
  clearQuery: () => void;
  setError: (error: string | null) => void;
  /** Returns the one person whom the query names. For none or several, it sets `error`. */
  resolveQuery: () => Person | null;
}

/** A field that finds people by name or email address, except those in `excludedEmails`. */
export function usePersonSearch(excludedEmails: readonly string[]): PersonSearch {
  const { t } = useTranslation('members');
  const knownPeople = useKnownPeople();
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string | null>(null);
  const suggestions = suggestPeople(knownPeople, query, excludedEmails);

  function changeQuery(text: string): void {
    setQuery(text);
    setError(null);
  }

  // An ambiguous query selects nobody, because a new member can read the whole thread.
  function resolveQuery(): Person | null {
    const [person] = suggestions;
    if (person && suggestions.length === 1) return person;
    setError(t(person ? 'ambiguous' : 'invalidEmail'));
    return null;
  }

  return {
    query,
    hasQuery: query.trim() !== '',
    suggestions,
    error,
    changeQuery,
    clearQuery: () => setQuery((current) => (current === query ? '' : current)),
    setError,
    resolveQuery,
  };
}
