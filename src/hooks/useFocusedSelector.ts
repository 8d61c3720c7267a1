import { useIsFocused } from 'expo-router';

import { useAppSelector } from '@/redux/hooks';
import type { AppState } from '@/redux/store';

function ignoreChanges(): boolean {
  return true;
}

/** A screen that is not focused keeps its last value, so that a change does not recompute every open list. */
export function useFocusedSelector<Value>(
  selectValue: (state: AppState) => Value,
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): Value {
  return useAppSelector(selectValue, useIsFocused() ? isEqual : ignoreChanges);
}
