import { useMemo } from 'react';

import { useTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

export function useInbox() {
  const allNotifications = useTable('notifications');
  const memberId = useAppSelector(selectProfile).member.id;
  return useMemo(() => {
    // A queued edit also shows the entries that it will create for other members.
    const notifications = allNotifications.filter((notification) => notification.memberId === memberId);
    return { notifications, unreadIds: notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id) };
  }, [allNotifications, memberId]);
}
