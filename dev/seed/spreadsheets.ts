import { createId } from '../../src/domain/ids';
import { submitOperations } from '../client';
import { createCellComment, listTableOperations } from './content';
import { createSharedThread, markAsRead, type Team } from './team';

export async function seedTripBudget({ alex, tom }: Team): Promise<string> {
  const id = createId();
  const amountColumn = { width: 92, numberFormat: '€#,##0.00' };
  const columns = [{ width: 100 }, { width: 60, numberFormat: '0' }, amountColumn, amountColumn];
  const threadId = await createSharedThread([alex, tom], 'spreadsheet', 'Lisbon trip budget');
  await submitOperations(
    alex,
    threadId,
    listTableOperations({ id, name: 'Budget', columns }, [
      ['Item', 'Qty', 'Each', 'Total'],
      ['Flights', '2', '189', '=B2*C2'],
      ['Hotel', '4', '112.5', '=B3*C3'],
      ['Trains', '4', '14.2', '=B4*C4'],
      ['Meals', '8', '28', '=B5*C5'],
      ['Museums', '4', '12', '=B6*C6'],
      ['Total', '', '', '=SUM(D2:D6)'],
    ]),
  );
  await submitOperations(tom, threadId, [
    createCellComment(`${id}-C3`, 'Does this include breakfast?'),
  ]);
  await markAsRead(alex, threadId);
  return threadId;
}

export async function seedHiringPipeline({ alex, maya }: Team): Promise<string> {
  const id = createId();
  const countColumn = { width: 76, numberFormat: '0' };
  const columns = [{ width: 120 }, countColumn, countColumn, countColumn];
  const threadId = await createSharedThread(
    [maya, alex],
    'spreadsheet',
    'Hiring pipeline',
    listTableOperations({ id, name: 'Open roles', columns }, [
      ['Role', 'Applied', 'Met', 'Offers'],
      ['Designer', '48', '6', '1'],
      ['Engineer', '73', '9', '2'],
      ['Support lead', '21', '2', '0'],
      ['Total', '=SUM(B2:B4)', '=SUM(C2:C4)', '=SUM(D2:D4)'],
    ]),
  );
  await submitOperations(maya, threadId, [
    createCellComment(`${id}-C4`, 'Two more interviews are booked for next week.'),
  ]);
  await markAsRead(alex, threadId);
  return threadId;
}
