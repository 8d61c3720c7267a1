import type { Edit, OperationName } from '@lintel/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { QueuedEdit } from '@/services/sync/editOutbox';
import type { OutboxItem } from '@/services/sync/outboxItem';

import { useMemberSession } from './useMemberSession';

type ItemOf<Name extends OperationName> = Extract<OutboxItem, { op: Name }>;

/** The rejected item that the Sync screen opened this form to correct, as it was at that moment. */
export function useRejectedItem<Name extends OperationName>(op: Name): ItemOf<Name> | undefined {
  const { rejectedItemId } = useLocalSearchParams<{ rejectedItemId?: string }>();
  const { store } = useMemberSession();
  const [rejectedItem] = useState(() =>
    store.getState().replica.items.find((item): item is ItemOf<Name> => item.id === rejectedItemId && item.op === op),
  );
  return rejectedItem;
}

/** Returns the function through which a screen makes any edit. It throws when a rule or storage refuses. */
export function useSubmitEdit(): (edit: Edit, rejectedItemId?: string) => Promise<QueuedEdit> {
  const { enqueueEdit } = useMemberSession();
  return async (edit, rejectedItemId) => {
    const queuedEdit = await enqueueEdit(edit, rejectedItemId);
    void notificationAsync(NotificationFeedbackType.Success);
    return queuedEdit;
  };
}
