import type { LedgerReport } from '@lintel/domain';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ResultHeading } from '@/components/ResultHeading';
import { SyncBanner } from '@/components/SyncBanner';
import { useTranslate } from '@/hooks/useTranslate';

import { AddedCounts } from './AddedCounts';

export function ImportResult({ report }: { report: LedgerReport }) {
  const t = useTranslate();
  // A retry after a lost response adds nothing, because the first request added it all.
  const hasAdditions = report.additions.length > 0;
  const message = hasAdditions ? t('ledger.importedMessage') : t('ledger.alreadyImportedMessage');
  return (
    <>
      <ResultHeading icon="checkmark-circle" tone="success" title={t('ledger.imported')} message={message} />
      {hasAdditions && (
        <Card>
          <AddedCounts counts={report.addedCounts} />
        </Card>
      )}
      {report.addedCounts.tenancies > 0 && (
        <Banner
          tone="info"
          icon="key"
          title={t('ledger.unmanagedAccess')}
          message={t('ledger.unmanagedAccessMessage')}
        />
      )}
      <SyncBanner />
    </>
  );
}
