import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useNow } from './useNow';

afterEach(() => jest.useRealTimers());

it('reads the clock again on a return to the foreground', () => {
  jest.useFakeTimers({ now: 0 });
  const { result } = renderHook(useNow);
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  jest.setSystemTime(86_400_000);
  act(() => listener('active'));

  expect(result.current).toBe(86_400_000);
});
