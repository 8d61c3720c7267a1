import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { STATUS_FILTERS, type StatusFilter, type TypeFilter } from './accessFilters';

export interface AccessCriteria {
  status: StatusFilter;
  type: TypeFilter;
  query: string;
}

const DEFAULT_CRITERIA: AccessCriteria = { status: 'all', type: null, query: '' };

/**
 * The tab's filters and search text. A `filter` route parameter overrides all of them, so that the
 * list matches the count that opened it. The user's next change clears the parameter.
 */
export function useAccessCriteria() {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const requestedStatus = STATUS_FILTERS.find((status) => status === filter);
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [appliedStatus, setAppliedStatus] = useState<StatusFilter>();
  if (requestedStatus !== appliedStatus) {
    setAppliedStatus(requestedStatus);
    if (requestedStatus) setCriteria({ ...DEFAULT_CRITERIA, status: requestedStatus });
  }

  function changeCriteria(changes: Partial<AccessCriteria>): void {
    setCriteria({ ...criteria, ...changes });
    if (filter) router.setParams({ filter: undefined });
  }

  return { criteria, changeCriteria };
}
