import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, Screen } from '../components/common';
import { AppMark } from '../components/common/AppMark';

interface RecoveryScreenProps {
  cause: 'renderError' | 'storageFailure' | 'otherTab';
  onRecover: () => void;
}

/** Replaces the whole app while it cannot run, with a button that calls `onRecover`. */
export function RecoveryScreen({ cause, onRecover }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface">
      <EmptyState
        illustration={
          cause === 'otherTab' ? (
            <AppMark />
          ) : (
            <IconTile icon="alert-circle-outline" tone="error" size={64} />
          )
        }
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
        action={{ label: t(`recovery.${cause}.action`), onPress: onRecover }}
      />
    </Screen>
  );
}
