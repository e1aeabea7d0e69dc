import { fireEvent, screen } from '@testing-library/react-native';
import { ALEX, createSyncFixture, pressButtonAsync, renderScreen } from '../../tests/support';
import { commitProfile } from '../services/authentication';
import { DisplayNameScreen } from './DisplayNameScreen';

jest.mock('../services/authentication');

async function renderForm(name = '') {
  const result = await renderScreen(<DisplayNameScreen />, await createSyncFixture().startDevice());
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  return result;
}

beforeEach(() => {
  jest.mocked(commitProfile).mockReset().mockResolvedValue();
});

it('requires a name', async () => {
  await renderForm();

  await pressButtonAsync('Continue');

  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(commitProfile).not.toHaveBeenCalled();
});

it('keeps the name and reports a failed save', async () => {
  jest.mocked(commitProfile).mockRejectedValue(new Error('unavailable'));
  await renderForm('Alex Rivera');

  await pressButtonAsync('Continue');

  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex Rivera');
});

it('saves the trimmed name', async () => {
  await renderForm(' Alex Rivera ');

  await pressButtonAsync('Continue');

  expect(commitProfile).toHaveBeenCalledWith({}, ALEX.id, { displayName: 'Alex Rivera' });
});

it('signs out to use another address', async () => {
  const { sessionActions } = await renderForm();

  await pressButtonAsync('Use another email address');

  expect(sessionActions.signOut).toHaveBeenCalledTimes(1);
});
