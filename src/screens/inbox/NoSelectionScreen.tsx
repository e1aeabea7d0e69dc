import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { ThreadTypeIllustration } from '../../components/inbox/ThreadTypeIllustration';

/** Fills the space beside the Inbox on a wide screen while no thread is open. */
export function NoSelectionScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <Screen>
      <EmptyState
        illustration={<ThreadTypeIllustration />}
        title={t('noSelection.title')}
        message={t('noSelection.message')}
      />
    </Screen>
  );
}
