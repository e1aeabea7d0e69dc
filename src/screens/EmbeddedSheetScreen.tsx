import type { ReactElement } from 'react';

import type { RootScreenProps } from '../navigation/routes';
import { SpreadsheetScreen } from './SpreadsheetScreen';

export function EmbeddedSheetScreen({ route }: RootScreenProps<'EmbeddedSheet'>): ReactElement {
  const { threadId, sheetId, target } = route.params;
  return (
    <SpreadsheetScreen
      key={sheetId}
      threadId={threadId}
      embeddedSheetId={sheetId}
      target={target}
    />
  );
}
