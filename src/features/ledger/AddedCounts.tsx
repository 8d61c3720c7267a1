import type { LedgerReport } from '@lintel/domain';

import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';

const TABLES = ['communities', 'buildings', 'rooms', 'tenancies'] as const;

export function AddedCounts({ counts }: { counts: LedgerReport['addedCounts'] }) {
  const t = useTranslate();
  return (
    <Row gap="sm" justify="space-around" isWrapping>
      {TABLES.map((table) => {
        const label = t(`ledger.counts.${table}`);
        return (
          <Column key={table} accessible role="group" aria-label={`${label}, ${counts[table]}`} align="center">
            <Text variant="number" color="primary">
              {counts[table]}
            </Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
