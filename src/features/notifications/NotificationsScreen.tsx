import { compareStrings, type InboxNotification, NOTIFICATIONS_PER_EDIT } from '@lintel/domain';
import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SyncBanner } from '@/components/SyncBanner';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useTranslate } from '@/hooks/useTranslate';

import { NotificationRow } from './NotificationRow';
import { useInbox } from './useInbox';

function compareNewestFirst(first: InboxNotification, second: InboxNotification): number {
  return compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id);
}

export function NotificationsScreen() {
  const t = useTranslate();
  const { enqueueEdit } = useMemberSession();
  const showError = useErrorToast();
  const { notifications, unreadIds } = useInbox();
  const hasUnread = unreadIds.length > 0;

  async function markRead(ids: string[]): Promise<void> {
    for (let offset = 0; offset < ids.length; offset += NOTIFICATIONS_PER_EDIT) {
      const notificationIds = ids.slice(offset, offset + NOTIFICATIONS_PER_EDIT);
      await enqueueEdit({ op: 'markNotificationsRead', payload: { notificationIds } });
    }
  }

  function openTicket({ id, ticketId, readAt }: InboxNotification): void {
    if (readAt === null) markRead([id]).catch(showError);
    router.push(`/repair/${ticketId}`);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        subtitle={hasUnread ? t('notifications.unreadCount', { count: unreadIds.length }) : undefined}
        trailing={
          hasUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              variant="header"
              onPress={() => void markRead(unreadIds).catch(showError)}
            />
          )
        }
      />
      <RecordList
        items={notifications}
        compareItems={compareNewestFirst}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openTicket(notification)} />
        )}
        header={<SyncBanner />}
        emptyState={
          <EmptyState icon="notifications" title={t('notifications.empty')} message={t('notifications.emptyMessage')} />
        }
      />
    </Screen>
  );
}
