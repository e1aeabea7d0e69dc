import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support';
import { SectionIndex } from './SectionIndex';

it('selects each title that a drag reaches, and the last one past the end', async () => {
  const onSelect = jest.fn();
  await renderScreen(<SectionIndex titles={['A', 'B', 'C']} onSelect={onSelect} />, null);
  const track = screen.getByTestId('section-index', { includeHiddenElements: true });

  fireEvent(track, 'responderGrant', { nativeEvent: { pageY: 120, locationY: 20 } });
  fireEvent(track, 'responderMove', { nativeEvent: { pageY: 125 } });
  fireEvent(track, 'responderMove', { nativeEvent: { pageY: 400 } });

  expect(onSelect.mock.calls).toEqual([['B'], ['C']]);
});
