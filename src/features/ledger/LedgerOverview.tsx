import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Column } from '@/components/Stack';
import { useShareWorkbook } from '@/hooks/queries/useLedger';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile, selectToday } from '@/redux/selectors';

import { ConnectionRequiredBanner } from '../staff/ConnectionRequiredBanner';
import { CardHeading } from './CardHeading';
import { IconNote } from './IconNote';

const IMPORT_FACTS = ['format', 'columns', 'preview'] as const;

export function LedgerOverview({ onChooseFile }: { onChooseFile: () => void }) {
  const t = useTranslate();
  const { organisation } = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  const templateShare = useShareWorkbook('template', t('ledger.templateFileName'));
  const exportShare = useShareWorkbook('export', t('ledger.exportFileName', { date: today }));

  return (
    <DetailScreen title={t('ledger.title')} subtitle={organisation.name}>
      <ConnectionRequiredBanner message={t('ledger.offlineMessage')} />
      <Card>
        <CardHeading icon="download" tone="info" title={t('ledger.importTitle')} message={t('ledger.importMessage')} />
        <Column gap="sm">
          {IMPORT_FACTS.map((fact) => (
            <IconNote key={fact} icon="checkmark-circle" color="success" text={t(`ledger.importFacts.${fact}`)} />
          ))}
        </Column>
        <ErrorBanner error={templateShare.error} />
        <Column gap="xs">
          <Button label={t('ledger.chooseFile')} icon="folder-open-outline" onPress={onChooseFile} />
          <Button
            label={t('ledger.getTemplate')}
            variant="text"
            isCompact
            isLoading={templateShare.isPending}
            onPress={templateShare.run}
          />
        </Column>
      </Card>
      <Card>
        <CardHeading icon="share" tone="progress" title={t('ledger.exportTitle')} message={t('ledger.exportMessage')} />
        <IconNote icon="lock-closed" color="muted" text={t('ledger.exportPrivacy')} />
        <ErrorBanner error={exportShare.error} />
        <Button
          label={t('ledger.export')}
          variant="outline"
          icon="share-outline"
          isLoading={exportShare.isPending}
          onPress={exportShare.run}
        />
      </Card>
    </DetailScreen>
  );
}
