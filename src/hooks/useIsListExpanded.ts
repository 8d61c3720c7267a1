import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/**
 * False while a list should render only its first rows, since rows cost more than finding their records:
 * until its screen has shown one frame, and until a pause in typing `query`, when the keyboard covers the others.
 */
export function useIsListExpanded(query = ''): boolean {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      const expandList = () => setExpandedQuery(query);
      if (query === '') {
        const frameId = requestAnimationFrame(expandList);
        return () => cancelAnimationFrame(frameId);
      }
      const timerId = setTimeout(expandList, TYPING_PAUSE_MS);
      return () => clearTimeout(timerId);
    }, [query]),
  );
  return expandedQuery === query;
}
