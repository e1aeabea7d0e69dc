import { createMembership, createThread } from '../../src/domain/createEntities';
import {
  formatEntityKey,
  getRecordKey,
  type CollectionName,
  type EntityMap,
  type EntityRecord,
} from '../../src/domain/entities';
import { applyOperation } from '../../src/domain/operations/applyOperation';
import { operationSchema, type Operation } from '../../src/domain/operations/operation';
import {
  createSheetRecords,
  createWorkbookModel,
  type GridPosition,
  type GridRange,
  type SheetDraft,
} from '../../src/domain/spreadsheet';
import type { EditPlan } from '../../src/domain/spreadsheet/editing/cellEdits';
import { listHighlights } from '../../src/domain/spreadsheet/editor/formulaSyntax';
import { createWorkbookLayout } from '../../src/domain/spreadsheet/sheetLayout';

export const SHEET_ID = 'first';

const CONTEXT = { threadId: 'thread', userId: 'alex', deviceId: 'phone', now: 1 };
const PROFILE = { userId: 'alex', displayName: 'Alex', email: 'alex@example.com', avatarUrl: null };

/** "B2:C5" or "B2" as indexes. */
export function parseRange(label: string): GridRange {
  return listHighlights(`=${label}`, SHEET_ID, createWorkbookLayout([]))[0]!.range;
}

export function parsePosition(label: string): GridPosition {
  const { top, left } = parseRange(label);
  return { rowIndex: top, columnIndex: left };
}

/** A workbook of imported `rows` that applies operations with the app's own rules. */
export function createTestWorkbook(
  rows: SheetDraft['rows'] = [],
  otherDrafts: SheetDraft[] = [],
  locale = 'en-US',
) {
  const records = new Map<string, EntityRecord>();
  const storeRecord = (record: EntityRecord) =>
    records.set(formatEntityKey(getRecordKey(record)), record);
  storeRecord({ collection: 'threads', entity: createThread('spreadsheet', 'Test', CONTEXT) });
  storeRecord({ collection: 'memberships', entity: createMembership(PROFILE, 'owner', CONTEXT) });
  createSheetRecords([{ id: SHEET_ID, name: 'First', rows }, ...otherDrafts], CONTEXT).forEach(
    storeRecord,
  );

  const getEntity = <Name extends CollectionName>(collection: Name, id: string) =>
    records.get(formatEntityKey({ collection, id }))?.entity as EntityMap[Name] | undefined;
  const listEntities = <Name extends CollectionName>(name: Name) =>
    [...records.values()]
      .filter(({ collection }) => collection === name)
      .map(({ entity }) => entity as EntityMap[Name]);
  const createModel = () =>
    createWorkbookModel(
      {
        sheets: listEntities('sheets'),
        cells: listEntities('cells'),
        cellChunks: listEntities('cellChunks'),
      },
      locale,
    );
  const model = createModel();

  function applyOperations(...operations: Operation[]) {
    for (const operation of operations) {
      const result = applyOperation(operationSchema.parse(operation), {
        ...CONTEXT,
        profile: PROFILE,
        getEntity,
      });
      if (result.status === 'refused')
        throw new Error(`${operation.type} was refused: ${result.reason}`);
      for (const record of result.records) {
        storeRecord(record);
        if (record.collection === 'cells') model.setCell(record.entity.id, record.entity);
        if (record.collection === 'sheets') model.setSheets(listEntities('sheets'));
        if (record.collection === 'cellComments') model.setComments(listEntities('cellComments'));
      }
    }
  }

  return {
    model,
    createModel,
    target: { model, sheetId: SHEET_ID },
    getEntity,
    applyOperations,
    applyPlan(plan: EditPlan) {
      if ('problem' in plan) throw new Error(`The plan has the problem ${plan.problem}`);
      applyOperations(...plan.operations);
    },
    getCell: (label: string, sheetId = SHEET_ID) => model.getCell(sheetId, parsePosition(label)),
  };
}
