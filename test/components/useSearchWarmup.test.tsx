import { renderHook } from '@testing-library/react-native';
import { useSearchWarmup } from '../../src/components/useSearchWarmup';

const ITEMS = Array.from({ length: 120 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every item is searched once', () => {
  const searchItems = jest.fn();
  renderHook(() => useSearchWarmup(ITEMS, searchItems));
  jest.runAllTimers();
  expect(searchItems.mock.calls.flatMap(([items]) => items)).toEqual(ITEMS);
});

test('unmounting cancels the warm-up', () => {
  const searchItems = jest.fn();
  renderHook(() => useSearchWarmup(ITEMS, searchItems)).unmount();
  jest.runAllTimers();
  expect(searchItems).not.toHaveBeenCalled();
});
