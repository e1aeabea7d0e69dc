import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/common';
import { ChangeRow } from '../../components/history/ChangeRow';
import { CommentCard } from '../../components/history/CommentCard';
import { LostText } from '../../components/history/LostText';
import { describeCell, describeEntry, getEntryKey } from '../../hooks/history/describeEntry';
import type { HistoryRow } from '../../hooks/history/historyRows';
import type { History } from '../../hooks/history/useHistory';
import { useCopyText } from '../../hooks/useCopyText';
import { describeBlock } from '../../utils/describeBlock';
import { formatDay } from '../../utils/formatDate';

export function HistoryItem({ row, history }: { row: HistoryRow; history: History }): ReactElement {
  const { t } = useTranslation('history');
  const copyText = useCopyText();
  const { source, getOpenAction, getRestoreAction } = history;
  const { view, userId } = source;

  switch (row.type) {
    case 'commentsLabel':
      return <SectionLabel label={t('unresolvedComments')} count={row.count} />;
    case 'dayLabel':
      return <SectionLabel label={formatDay(row.time)} />;
    case 'comment': {
      const { collection, comment } = row;
      return (
        <CommentCard
          comment={comment}
          members={view.listEntities('memberships')}
          userId={userId}
          location={
            collection === 'cellComments'
              ? { type: 'cell', text: describeCell(source, comment.targetId) }
              : { type: 'block', text: describeBlock(view, comment.targetId) }
          }
          onPress={getOpenAction({ collection, id: comment.id })}
        />
      );
    }
    case 'change': {
      const { entry, isFirst, isLast } = row;
      const { actor, sentence, lostText } = describeEntry(source, entry);
      const restoreEntry = getRestoreAction(entry);
      return (
        <ChangeRow
          member={view.getEntity('memberships', entry.actorId)}
          actor={actor}
          sentence={sentence}
          time={entry.at}
          isFirst={isFirst}
          isLast={isLast}
          onPress={getOpenAction(getEntryKey(entry))}
        >
          {(lostText !== '' || restoreEntry) && (
            // The list recycles rows, and the key keeps the expanded state with its entry.
            <LostText
              key={entry.id}
              text={lostText}
              onCopy={() => void copyText(lostText)}
              onRestore={restoreEntry}
            />
          )}
        </ChangeRow>
      );
    }
  }
}
