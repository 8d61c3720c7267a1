import { act, renderHook } from '@testing-library/react-native';

import { useIsListExpanded } from './useIsListExpanded';

// The screen is focused from the start.
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

beforeEach(() => jest.useFakeTimers({ doNotFake: [] }));
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderExpandedList() {
  const view = renderHook(useIsListExpanded, { initialProps: '' });
  advanceTime(20);
  return view;
}

it('is collapsed in the first frame', () => {
  expect(renderHook(() => useIsListExpanded()).result.current).toBe(false);
});

it('expands in the next frame', () => {
  expect(renderExpandedList().result.current).toBe(true);
});

it('stays collapsed while the query keeps changing', () => {
  const { result, rerender } = renderExpandedList();

  for (const query of ['l', 'li', 'lin']) {
    rerender(query);
    advanceTime(200);
  }

  expect(result.current).toBe(false);
});

it('expands after a pause in typing', () => {
  const { result, rerender } = renderExpandedList();

  rerender('li');
  advanceTime(300);

  expect(result.current).toBe(true);
});
