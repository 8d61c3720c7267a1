import { useState } from 'react';

/**
 * Returns a function that picks the values which differ from `record` as it was when the form
 * opened, or null when none do. Sending only those keeps another member's edits to other fields.
 */
export function useChangedFields<Target extends object>(record: Target | undefined) {
  const [originalRecord, setOriginalRecord] = useState(record);
  if (record && !originalRecord) setOriginalRecord(record);
  return function pickChangedFields<Values extends Partial<Target>>(values: Values): Partial<Values> | null {
    const changedEntries = Object.entries(values).filter(
      ([field, value]) => value !== originalRecord?.[field as keyof Target],
    );
    return changedEntries.length > 0 ? (Object.fromEntries(changedEntries) as Partial<Values>) : null;
  };
}
