import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { ImportProgress } from '../../services/importFile';
import { defineStyles, radii, spacing, useAppTheme, useStyles } from '../../styles/theme';
import { Card, Icon, Text } from '../common';
import { type FileDetails, FileSummary } from './FileSummary';

const STAGES = ['uploading', 'converting', 'saving'] as const;
const STEP_ICON_SIZE = 22;

type StepProps = {
  label: string;
  status: 'complete' | 'current' | 'upcoming';
  detail?: string;
};

function Step({ label, status, detail }: StepProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.step}>
      <View style={styles.stepIcon}>
        {status === 'complete' && <Icon name="check-circle" color="primary" />}
        {status === 'current' && <ActivityIndicator aria-hidden color={colors.primary} />}
        {status === 'upcoming' && <Icon name="circle-outline" color="outline" />}
      </View>
      <Text
        weight={status === 'current' ? 'semibold' : undefined}
        color={status === 'upcoming' ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.stepLabel}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" weight="semibold" color="primary" style={styles.stepDetail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

type ImportProgressCardProps = { file: FileDetails; progress: ImportProgress };

export function ImportProgressCard({ file, progress }: ImportProgressCardProps): ReactElement {
  const { t } = useTranslation('import');
  const styles = useStyles(createStyles);
  const { stage, fraction } = progress;
  const stageIndex = STAGES.indexOf(stage);
  const percentText =
    fraction === null ? undefined : t('progress.percent', { percent: Math.round(fraction * 100) });

  return (
    <>
      <Card style={styles.card}>
        <FileSummary file={file} />
        <View>
          <ProgressBar
            aria-label={t(`progress.${stage}`)}
            progress={(stageIndex + (fraction ?? 0.5)) / STAGES.length}
            style={styles.bar}
          />
        </View>
        {STAGES.map((name, index) =>
          name === stage ? (
            <Step key={name} label={t(`progress.${name}`)} status="current" detail={percentText} />
          ) : (
            <Step
              key={name}
              label={t(`progress.${name}`)}
              status={index < stageIndex ? 'complete' : 'upcoming'}
            />
          ),
        )}
      </Card>
      <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.hint}>
        {t('progress.hint')}
      </Text>
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { gap: spacing.gutter, padding: spacing.gutter },
  bar: { height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceVariant },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepIcon: {
    width: STEP_ICON_SIZE,
    height: STEP_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepLabel: { flex: 1 },
  stepDetail: { fontVariant: ['tabular-nums'] },
  hint: { padding: spacing.gutter },
}));
