import { fireEvent, screen } from '@testing-library/react-native';

import { pressButtonAsync } from './pressButton';
import { createSyncFixture, TOM } from './syncFixture';

export const getSearchField = () => screen.getByPlaceholderText('Name or email');

export async function pickPerson(query: string, name: string) {
  fireEvent.changeText(getSearchField(), query);
  await screen.findByRole('button', { name: `Add ${name}` });
  await pressButtonAsync(`Add ${name}`);
}

export async function createFixtureWithCollaborator() {
  const fixture = createSyncFixture();
  await fixture.createThread('chat', { editors: [TOM] });
  return fixture;
}
