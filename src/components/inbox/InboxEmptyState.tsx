import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxFilter } from '../../context/InboxContext';
import type { ThreadType } from '../../domain/entities';
import { EmptyState, threadTypeIcons } from '../common';
import { ThreadTypeIllustration } from './ThreadTypeIllustration';

interface InboxEmptyStateProps {
  filter: InboxFilter;
  onNew: () => void;
  onCreate: (type: ThreadType) => void;
  onImport: () => void;
}

export function InboxEmptyState({
  filter,
  onNew,
  onCreate,
  onImport,
}: InboxEmptyStateProps): ReactElement {
  const { t } = useTranslation('inbox');
  if (filter !== 'all') {
    return (
      <EmptyState
        {...threadTypeIcons[filter]}
        title={t(`empty.${filter}`)}
        action={{ label: t(`new.action.${filter}`), onPress: () => onCreate(filter) }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<ThreadTypeIllustration />}
      title={t('empty.all')}
      action={{ label: t('new.title'), onPress: onNew }}
      secondaryAction={{ label: t('new.import'), onPress: onImport }}
    />
  );
}
