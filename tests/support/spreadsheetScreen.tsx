import { act, fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import type { Operation } from '../../src/domain/operations/operation';
import type { ThreadTarget } from '../../src/navigation/routes';
import { SpreadsheetScreen } from '../../src/screens/SpreadsheetScreen';
import { renderScreen } from './renderScreen';
import { ALEX, createSyncFixture, MAYA, TOM } from './syncFixture';

// A scroll view has no native tag under Jest, and useScrollOffset warns about that.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// On a busy machine, even a small calculation would continue in a later frame.
jest.mock('../../src/domain/spreadsheet/timeSlicing', () => ({
  ...jest.requireActual('../../src/domain/spreadsheet/timeSlicing'),
  CALCULATION_SLICE_MS: Infinity,
}));

export const SHEET_ID = 'budget';

export const saveCell = (label: string, raw: string): Operation => ({
  type: 'saveCell',
  id: `${SHEET_ID}-${label}`,
  fields: { raw },
});

type OpenOptions = {
  user?: typeof ALEX;
  operations?: Operation[];
  target?: ThreadTarget;
  embeddedSheetId?: string;
};

export async function openSheet(
  inputs: Record<string, string> = {},
  { user = ALEX, operations = [], ...props }: OpenOptions = {},
) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('spreadsheet', {
    editors: [MAYA],
    operations: [
      { type: 'saveSheet', id: SHEET_ID, fields: { name: 'Budget', order: 1 } },
      ...Object.entries(inputs).map(([label, raw]) => saveCell(label, raw)),
      ...operations,
    ],
  });
  await fixture.addMember(threadId, TOM, 'commenter');
  const device = await fixture.startDevice(user);
  const rendered = await renderScreen(<SpreadsheetScreen threadId={threadId} {...props} />, device);
  await screen.findByTestId('sheet-grid', { includeHiddenElements: true });
  return {
    ...rendered,
    editAsMaya: (...edits: Operation[]) => act(() => fixture.submitAs(MAYA, threadId, edits)),
    readServerCell: (label: string) =>
      fixture.database.getEntity('cells', threadId, `${SHEET_ID}-${label}`),
  };
}

export const getCell = (label: string) => screen.getByTestId(`cell-${label}`);

/** Lets the in-memory server confirm the pending operations. */
export const flushSync = () => act(() => new Promise((resolve) => setTimeout(resolve)));

export async function pressCell(label: string) {
  fireEvent.press(getCell(label), { nativeEvent: {} });
  await flushSync();
}

export async function pressButtons(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1)!, { nativeEvent: {} });
    await flushSync();
  }
}
