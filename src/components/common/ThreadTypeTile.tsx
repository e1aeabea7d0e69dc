import type { ReactElement } from 'react';
import { IconTile, type IconTileProps } from './IconTile';

export const threadTypeIcons = {
  document: { icon: 'file-document-outline', tone: 'document' },
  spreadsheet: { icon: 'table', tone: 'primary' },
  tasklist: { icon: 'checkbox-marked-circle-outline', tone: 'warning' },
  chat: { icon: 'forum-outline', tone: 'chat' },
} as const satisfies Record<string, IconTileProps>;

interface ThreadTypeTileProps {
  type: keyof typeof threadTypeIcons;
  size?: number;
}

export function ThreadTypeTile({ type, size }: ThreadTypeTileProps): ReactElement {
  return <IconTile {...threadTypeIcons[type]} size={size} />;
}
