import { LEDGER_LIMITS, type LedgerReport } from '@lintel/domain';
import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';

import { AdditionItem, ErrorItem, SkippedItem } from './PreviewRows';
import { PreviewSummary } from './PreviewSummary';

const LIST_NAMES = ['errors', 'additions', 'skippedRows'] as const;
type ListName = (typeof LIST_NAMES)[number];

function buildRowElements(report: LedgerReport, listName: ListName): ReactElement[] {
  const hasSeveralSheets = report.sheetNames.length > 1;
  switch (listName) {
    case 'errors':
      return report.errors.map((error, index) => (
        <ErrorItem key={index} error={error} hasSeveralSheets={hasSeveralSheets} />
      ));
    case 'additions':
      return report.additions.map((addition, index) => <AdditionItem key={index} addition={addition} />);
    case 'skippedRows':
      return report.skippedRows.map((row, index) => (
        <SkippedItem key={index} row={row} hasSeveralSheets={hasSeveralSheets} />
      ));
  }
}

export function PreviewList({ report }: { report: LedgerReport }) {
  const t = useTranslate();
  const listNames = LIST_NAMES.filter((listName) => report[listName].length > 0);
  const [selectedListName, setSelectedListName] = useState(listNames[0] ?? 'additions');
  const items = buildRowElements(report, selectedListName).map((element, index) => ({
    id: `${selectedListName}:${index}`,
    element,
  }));

  const getListLabel = (listName: ListName) =>
    t(`ledger.lists.${listName}`, { errorCount: report.errorCount, skippedCount: report.skippedCount });

  const header = (
    <>
      {listNames.length > 0 && <PreviewSummary report={report} />}
      {listNames.length === 1 && (
        <Text role="heading" variant="heading">
          {getListLabel(selectedListName)}
        </Text>
      )}
      {listNames.length > 1 && (
        <ChipGroup label={t('ledger.listsLabel')}>
          {listNames.map((listName) => (
            <Chip
              key={listName}
              label={getListLabel(listName)}
              isSelected={listName === selectedListName}
              onPress={() => setSelectedListName(listName)}
            />
          ))}
        </ChipGroup>
      )}
      {items.length === LEDGER_LIMITS.reportItems && (
        <Text variant="caption" color="muted">
          {t('ledger.listCapped')}
        </Text>
      )}
    </>
  );
  return (
    <RecordList
      items={items}
      renderItem={({ element }) => element}
      header={header}
      emptyState={<EmptyState icon="grid" title={t('ledger.noRows')} message={t('ledger.noRowsMessage')} />}
    />
  );
}
