import {
  type BuildingAddition,
  LEDGER_HEADERS,
  type LedgerError,
  type LedgerErrorCause,
  type SkippedRow,
} from '@lintel/domain';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListRow, RowContainer } from '@/components/ListRow';
import { usePreferences } from '@/components/providers/PreferencesProvider';
import { Column } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { ledgerReport } from '@/i18n/strings/ledgerReport';
import { translateValidationCode } from '@/i18n/translateError';
import { createStylesHook, spacing } from '@/theme';

import { formatRowAddress } from './formatRowAddress';

function isLedgerErrorCause(cause: string): cause is LedgerErrorCause {
  return cause in ledgerReport.en.causes;
}

export function ErrorItem({ error, hasSeveralSheets }: { error: LedgerError; hasSeveralSheets: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const { cause, columnLetter, value } = error;
  const column = LEDGER_HEADERS[error.column][usePreferences().language];
  const firstRow = error.firstRow && formatRowAddress(t, error.firstRow, hasSeveralSheets);
  const columnLabel = columnLetter ? t('ledger.column', { name: column, letter: columnLetter }) : column;
  return (
    <RowContainer>
      <Column accessible gap="xs" isFlexible>
        <Text variant="strong">{`${formatRowAddress(t, error, hasSeveralSheets)} · ${columnLabel}`}</Text>
        {value !== '' && (
          <View style={styles.value}>
            <Text variant="badge" color="danger" numberOfLines={1}>
              {value}
            </Text>
          </View>
        )}
        <Text variant="small" color="muted">
          {isLedgerErrorCause(cause)
            ? t(`ledger.causes.${cause}`, { column, firstRow })
            : translateValidationCode(t, cause)}
        </Text>
      </Column>
    </RowContainer>
  );
}

export function AdditionItem({ addition }: { addition: BuildingAddition }) {
  const t = useTranslate();
  const counts = [
    addition.roomCount > 0 && t('communities.roomCount', { count: addition.roomCount }),
    addition.tenancyCount > 0 && t('ledger.tenantCount', { count: addition.tenancyCount }),
  ];
  return (
    <ListRow
      leading={<IconTile icon="business" />}
      title={addition.buildingName}
      details={[addition.communityName, counts.filter(Boolean).join(' · ')]}
      trailing={addition.isNewBuilding && <StatusBadge label={t('ledger.newBuilding')} tone="success" />}
    />
  );
}

export function SkippedItem({ row, hasSeveralSheets }: { row: SkippedRow; hasSeveralSheets: boolean }) {
  const t = useTranslate();
  const reason = t(`ledger.skipReasons.${row.reason}`);
  return <ListRow title={row.label} details={[`${formatRowAddress(t, row, hasSeveralSheets)} · ${reason}`]} />;
}

const useStyles = createStylesHook(({ tones }) => ({
  value: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: tones.danger.fill,
  },
}));
