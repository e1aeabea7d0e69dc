import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  Header,
  OfflineBanner,
  Screen,
  ScreenScrollView,
} from '../components/common';
import type { ButtonProps } from '../components/common/Button';
import { EncodingOptions } from '../components/import/EncodingOptions';
import { ImportActions } from '../components/import/ImportActions';
import { ImportIntro } from '../components/import/ImportIntro';
import { ImportOutcome } from '../components/import/ImportOutcome';
import { ImportProgressCard } from '../components/import/ImportProgressCard';
import { ImportSummary } from '../components/import/ImportSummary';
import { type ImportController, useImport } from '../hooks/import/useImport';
import { type ImportNavigation, useImportNavigation } from '../hooks/import/useImportNavigation';
import { useIsOnline } from '../hooks/sync';
import { useOpenThread } from '../hooks/useOpenThread';
import { describeFailure } from '../utils/describeImport';

type SectionProps = ImportController & ImportNavigation & { isOnline: boolean };

function ImportContent(props: SectionProps): ReactElement {
  const { state, canOpenThreads, isOnline, pickFile, selectEncoding } = props;
  const { t } = useTranslation('import');
  const openThread = useOpenThread();
  if (state.status === 'idle') {
    return <ImportIntro onPickFile={isOnline ? pickFile : undefined} />;
  }

  const { file } = state.attempt;
  switch (state.status) {
    case 'running':
      return <ImportProgressCard file={file} progress={state.progress} />;
    case 'done':
      return (
        <ImportSummary
          fileName={file.name}
          job={state.job}
          canOpenThreads={canOpenThreads}
          onOpenThread={openThread}
        />
      );
    case 'refused':
      return state.failure.cause === 'unknownEncoding' ? (
        <EncodingOptions
          fileName={file.name}
          options={state.failure.options}
          isDisabled={!isOnline}
          onSelect={selectEncoding}
        />
      ) : (
        <ImportOutcome
          icon="file-alert-outline"
          tone="error"
          title={t('failureTitle')}
          message={describeFailure(state.failure)}
          file={file}
        />
      );
    case 'interrupted':
      return (
        <ImportOutcome
          icon="cloud-alert-outline"
          tone="warning"
          title={t('interrupted.title')}
          message={t('interrupted.message')}
          file={file}
        />
      );
  }
}

function ImportFooter(props: SectionProps): ReactElement {
  const { state, isPicking, isOnline, isOpening, pickFile, retryImport, stopImport } = props;
  const { t } = useTranslation(['import', 'common']);
  const navigation = useNavigation();
  const createPickAction = (label: string): ButtonProps => ({
    label,
    isLoading: isPicking,
    isDisabled: !isOnline,
    onPress: pickFile,
  });

  switch (state.status) {
    case 'idle':
      return (
        <ImportActions
          action={{ ...createPickAction(t('chooseFile')), icon: 'folder-open-outline' }}
        />
      );
    case 'running': {
      const isLoading = state.isCancelling;
      const label = isLoading ? t('progress.cancelling') : t('common:cancel');
      return (
        <ImportActions action={{ label, variant: 'secondary', isLoading, onPress: stopImport }} />
      );
    }
    case 'refused': {
      const variant = state.failure.cause === 'unknownEncoding' ? 'secondary' : 'primary';
      return <ImportActions action={{ ...createPickAction(t('chooseAnotherFile')), variant }} />;
    }
    case 'interrupted':
      return (
        <ImportActions
          action={{ label: t('common:retry'), isDisabled: !isOnline, onPress: retryImport }}
          secondaryAction={createPickAction(t('chooseAnotherFile'))}
        />
      );
    case 'done': {
      const [firstThread, secondThread] = state.job.threads;
      const action =
        firstThread && !secondThread
          ? {
              label: t(`summary.open.${firstThread.type}`),
              isLoading: isOpening,
              onPress: props.openFirstThread,
            }
          : {
              label: t('summary.openInbox'),
              onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' })),
            };
      return (
        <ImportActions action={action} secondaryAction={createPickAction(t('importAnotherFile'))} />
      );
    }
  }
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const controller = useImport();
  const importNavigation = useImportNavigation(controller);
  const isOnline = useIsOnline();
  const { leaveRequest } = importNavigation;
  const sectionProps = { ...controller, ...importNavigation, isOnline };

  return (
    <Screen header={<Header title={t('title')} />}>
      {!isOnline && <OfflineBanner message={t('common:needsConnection')} />}
      <ScreenScrollView key={controller.state.status}>
        <ImportContent {...sectionProps} />
      </ScreenScrollView>
      <ImportFooter {...sectionProps} />
      {leaveRequest && (
        <ConfirmDialog
          title={t('leave.title')}
          message={t('leave.message')}
          confirmLabel={t('leave.confirm')}
          cancelLabel={t('leave.cancel')}
          isDestructive
          onConfirm={leaveRequest.confirm}
          onClose={leaveRequest.dismiss}
        />
      )}
    </Screen>
  );
}
