import { isValidityUnconfirmed } from '@lintel/domain';
import { useMemo } from 'react';

import { useTable } from '@/hooks/useRecords';

/** The credentials whose new dates the door has not confirmed. The community selector hides none of them. */
export function useUnconfirmedDates() {
  const credentials = useTable('credentials');
  return useMemo(() => credentials.filter(isValidityUnconfirmed), [credentials]);
}
