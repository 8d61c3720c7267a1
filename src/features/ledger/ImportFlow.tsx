import { DomainError, type ErrorCode, type LedgerReport } from '@lintel/domain';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { BottomBar } from '@/components/layout/BottomBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useLedgerImport } from '@/hooks/queries/useLedger';
import { useTranslate } from '@/hooks/useTranslate';
import { translateError } from '@/i18n/translateError';
import type { PickedDocument } from '@/services/device/DeviceServices';

import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';

/** Sending the same file again cannot help with these. */
const FILE_ERROR_CODES: ErrorCode[] = ['workbook_invalid', 'workbook_too_large', 'room_limit_exceeded'];

interface ImportFlowProps {
  document: PickedDocument;
  onChooseFile: () => void;
  onClose: () => void;
}

export function ImportFlow({ document, onChooseFile, onClose }: ImportFlowProps) {
  const t = useTranslate();
  const { preview, confirmation, uploadedFraction, importReport } = useLedgerImport(document);
  const guard = useLeaveGuard({
    isGuarded: confirmation.isPending,
    onStepBack: confirmation.isPending || importReport ? undefined : onClose,
    texts: {
      title: t('ledger.leaveTitle'),
      message: t('ledger.leaveMessage'),
      confirmLabel: t('ledger.leave'),
      cancelLabel: t('ledger.stay'),
    },
  });
  const header = { title: t('ledger.flowTitle'), subtitle: document.name, isExtended: false, onClose };

  function renderPreviewAction({ errorCount, additions }: LedgerReport) {
    if (errorCount > 0) return <Button label={t('ledger.chooseCorrected')} isFlexible onPress={onChooseFile} />;
    if (additions.length === 0) return <Button label={t('ledger.chooseAnother')} isFlexible onPress={onChooseFile} />;
    return <Button label={t('ledger.confirm')} icon="checkmark" isFlexible onPress={confirmation.run} />;
  }

  if (confirmation.isPending) {
    return (
      <DetailScreen {...header} onClose={guard.requestClose}>
        <ImportProgress activity="importing" progress={importReport ? 2 : uploadedFraction} />
        {guard.dialog}
      </DetailScreen>
    );
  }
  if (importReport) {
    const action = (
      <Button label={t('ledger.seeCommunities')} isFlexible onPress={() => router.dismissTo('/communities')} />
    );
    return (
      <DetailScreen {...header} actions={action}>
        <ImportResult report={importReport} />
      </DetailScreen>
    );
  }
  if (preview.isPending || preview.isFetching) {
    return (
      <DetailScreen {...header}>
        <ImportProgress activity="checking" progress={uploadedFraction} />
      </DetailScreen>
    );
  }
  if (preview.isError) {
    const { error } = preview;
    const canRetry = !(error instanceof DomainError && FILE_ERROR_CODES.includes(error.errorCode));
    return (
      <DetailScreen {...header}>
        <EmptyState
          icon={canRetry ? 'cloud-offline' : 'document'}
          tone="danger"
          title={t('ledger.previewFailed')}
          message={translateError(t, error)}
        >
          {canRetry && <Button label={t('common.tryAgain')} onPress={() => void preview.refetch()} />}
          <Button label={t('ledger.chooseAnother')} variant={canRetry ? 'text' : 'primary'} onPress={onChooseFile} />
        </EmptyState>
      </DetailScreen>
    );
  }
  return (
    <Screen>
      <ScreenHeader {...header} title={t('ledger.previewTitle')} />
      <PreviewList report={preview.data} />
      <BottomBar error={confirmation.error}>{renderPreviewAction(preview.data)}</BottomBar>
    </Screen>
  );
}
