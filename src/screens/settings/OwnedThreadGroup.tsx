import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/common';
import { threadTypeIcons } from '../../components/common/ThreadTypeTile';
import { useOwnedThreads } from '../../hooks/settings/useOwnedThreads';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 50;

export function OwnedThreadGroup(): ReactElement | null {
  const { t } = useTranslation('settings');
  const ownedThreads = useOwnedThreads();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = ownedThreads.length - rowCount;
  if (ownedThreads.length === 0) return null;

  return (
    <RowGroup label={t('deleteData.threadsLabel')} count={ownedThreads.length}>
      {ownedThreads.slice(0, rowCount).map(({ thread, outcome, successorName }) => (
        <Row
          key={thread.id}
          {...threadTypeIcons[thread.type]}
          title={thread.title}
          subtitle={t(`deleteData.outcome.${outcome}`, {
            name: successorName || t('deleteData.unknownSuccessor'),
          })}
        />
      ))}
      {hiddenCount > 0 && (
        <Row
          icon="chevron-down"
          tone="neutral"
          title={t('deleteData.showMore', { count: Math.min(hiddenCount, ADDED_ROW_COUNT) })}
          trailing={null}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
