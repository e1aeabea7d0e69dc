import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportJob } from '../../domain/import/importJob';
import {
  type ImportWarning,
  isAdaptation,
  type WarningKind,
} from '../../domain/import/importWarning';
import { spacing, type Tone } from '../../styles/theme';
import { describeWarning } from '../../utils/describeImport';
import { type IconName, Row, RowGroup, Text, threadTypeIcons } from '../common';
import { ImportOutcome } from './ImportOutcome';

/** The Inbox lists the rest. */
const LISTED_THREAD_COUNT = 20;

const WARNING_ICONS: Record<WarningKind, IconName> = {
  images: 'image-outline',
  attachments: 'paperclip',
  embeddedMedia: 'play-box-outline',
  encryptedSections: 'lock-outline',
  charts: 'chart-bar',
  shapes: 'shape-outline',
  equations: 'square-root',
  documentComments: 'comment-outline',
  headersAndFooters: 'page-layout-header-footer',
  links: 'link-off',
  tags: 'tag-outline',
  frontMatter: 'card-text-outline',
  textColors: 'format-color-text',
  highlights: 'marker',
  strikethrough: 'format-strikethrough-variant',
  borders: 'border-all-variant',
  rowHeights: 'arrow-expand-vertical',
  conditionalFormats: 'palette-outline',
  dataValidation: 'form-dropdown',
  mergedCells: 'table-split-cell',
  uncalculatedFormulas: 'function-variant',
  ambiguousValues: 'calendar-question',
  pivotTables: 'table-pivot',
  hiddenSheets: 'eye-outline',
  hiddenRows: 'eye-outline',
  hiddenColumns: 'eye-outline',
};

type WarningGroupProps = { label: string; tone: Tone; warnings: readonly ImportWarning[] };

function WarningGroup({ label, tone, warnings }: WarningGroupProps): ReactElement {
  return (
    <RowGroup label={label}>
      {warnings.map((warning) => {
        const { title, detail } = describeWarning(warning);
        const icon = WARNING_ICONS[warning.kind];
        return <Row key={warning.kind} icon={icon} tone={tone} title={title} subtitle={detail} />;
      })}
    </RowGroup>
  );
}

type ImportSummaryProps = {
  fileName: string;
  job: ImportJob;
  canOpenThreads: boolean;
  onOpenThread: (threadId: string) => void;
};

export function ImportSummary({
  fileName,
  job: { threads, warnings },
  canOpenThreads,
  onOpenThread,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('import');
  const omissions = warnings.filter(({ kind }) => !isAdaptation(kind));
  const adaptations = warnings.filter(({ kind }) => isAdaptation(kind));
  const unlistedCount = threads.length - LISTED_THREAD_COUNT;

  return (
    <>
      <ImportOutcome
        icon="check"
        tone="primary"
        title={t(`summary.title.${threads[0]?.type ?? 'document'}`, { count: threads.length })}
        message={fileName}
      />
      {omissions.length > 0 && (
        <>
          <WarningGroup label={t('summary.omissions')} tone="warning" warnings={omissions} />
          <Text variant="secondary" color="onSurfaceVariant" style={styles.footnote}>
            {t('summary.omissionsHint')}
          </Text>
        </>
      )}
      {adaptations.length > 0 && (
        <WarningGroup label={t('summary.adaptations')} tone="neutral" warnings={adaptations} />
      )}
      {threads.length > 1 && (
        <RowGroup label={t('summary.threads')} count={threads.length}>
          {threads.slice(0, LISTED_THREAD_COUNT).map(({ id, type, title }) => (
            <Row
              key={id}
              {...threadTypeIcons[type]}
              title={title}
              isDisabled={!canOpenThreads}
              onPress={() => onOpenThread(id)}
            />
          ))}
        </RowGroup>
      )}
      {unlistedCount > 0 && (
        <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.footnote}>
          {t('summary.moreThreads', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.md },
});
