import { compareStrings, type Credential } from '@lintel/domain';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SyncBanner } from '@/components/SyncBanner';
import { useTranslate } from '@/hooks/useTranslate';

import { AccessRow } from '../credentials/list/AccessRow';
import { useUnconfirmedDates } from './useUnconfirmedDates';

function compareRoomIds(first: Credential, second: Credential): number {
  return compareStrings(first.roomId, second.roomId) || compareStrings(first.id, second.id);
}

export function UnconfirmedDatesScreen() {
  const t = useTranslate();
  const credentials = useUnconfirmedDates();
  return (
    <Screen>
      <ScreenHeader title={t('dashboard.newDates')} />
      <RecordList
        items={credentials}
        compareItems={compareRoomIds}
        renderItem={(credential) => <AccessRow credential={credential} scope="organisation" />}
        header={
          <>
            <SyncBanner />
            {credentials.length > 0 && (
              <Banner
                tone="warning"
                icon="time"
                title={t('dashboard.datesUnconfirmed')}
                message={t('dashboard.datesUnconfirmedMessage')}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            tone="success"
            title={t('dashboard.datesConfirmed')}
            message={t('dashboard.datesConfirmedMessage')}
          />
        }
      />
    </Screen>
  );
}
