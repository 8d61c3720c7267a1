import type { LedgerReport, LedgerWarning } from '@lintel/domain';

import { Card } from '@/components/Card';
import { useTranslate } from '@/hooks/useTranslate';

import { AddedCounts } from './AddedCounts';
import { CardHeading } from './CardHeading';
import { formatRowAddress } from './formatRowAddress';
import { IconNote } from './IconNote';

const MAX_LISTED_NAME_COUNT = 20;

function IgnoredNames({ kind, names }: { kind: 'ignoredSheets' | 'ignoredColumns'; names: string[] }) {
  const t = useTranslate();
  if (names.length === 0) return null;
  const listedNames = names.length > MAX_LISTED_NAME_COUNT ? [...names.slice(0, MAX_LISTED_NAME_COUNT), '…'] : names;
  const text = t(`ledger.${kind}`, { names: listedNames.join(t('ledger.nameSeparator')) });
  return <IconNote icon="eye-off" color="muted" text={text} />;
}

function WarningNote({ warning, hasSeveralSheets }: { warning: LedgerWarning; hasSeveralSheets: boolean }) {
  const t = useTranslate();
  const addresses = warning.firstRows.map((row) => formatRowAddress(t, row, hasSeveralSheets));
  const listedAddresses = warning.rowCount > addresses.length ? [...addresses, '…'] : addresses;
  return (
    <IconNote
      icon="alert-circle"
      color="warning"
      text={t(`ledger.warnings.${warning.kind}`, { count: warning.rowCount })}
      detail={listedAddresses.join(t('ledger.nameSeparator'))}
    />
  );
}

function PreviewOutcome({ report }: { report: LedgerReport }) {
  const t = useTranslate();
  if (report.errorCount > 0) {
    const title = t('ledger.hasErrors', { count: report.errorCount });
    return <CardHeading icon="alert-circle" tone="danger" title={title} message={t('ledger.hasErrorsMessage')} />;
  }
  if (report.additions.length === 0) {
    return (
      <CardHeading
        icon="checkmark-done"
        tone="neutral"
        title={t('ledger.nothingNew')}
        message={t('ledger.nothingNewMessage')}
      />
    );
  }
  return (
    <>
      <CardHeading
        icon="checkmark-circle"
        tone="success"
        title={t('ledger.ready')}
        message={t('ledger.readyMessage')}
      />
      <AddedCounts counts={report.addedCounts} />
      {report.warnings.map((warning) => (
        <WarningNote key={warning.kind} warning={warning} hasSeveralSheets={report.sheetNames.length > 1} />
      ))}
    </>
  );
}

export function PreviewSummary({ report }: { report: LedgerReport }) {
  return (
    <Card>
      <PreviewOutcome report={report} />
      <IgnoredNames kind="ignoredColumns" names={report.ignoredHeaders} />
      <IgnoredNames kind="ignoredSheets" names={report.ignoredSheetNames} />
    </Card>
  );
}
