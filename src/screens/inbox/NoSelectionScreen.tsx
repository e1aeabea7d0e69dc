import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { ThreadTypeFan } from '../../components/inbox/ThreadTypeFan';

/** Fills the space beside the Inbox on a wide screen while no thread is open. */
export function NoSelectionScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <Screen>
      <EmptyState
        illustration={<ThreadTypeFan />}
        title={t('noSelection.title')}
        message={t('noSelection.message')}
      />
    </Screen>
  );
}
