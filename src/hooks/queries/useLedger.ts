import { DomainError, LEDGER_LIMITS, type LedgerReport, WORKBOOK_MIME_TYPE } from '@lintel/domain';
import { useQuery } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useId, useState } from 'react';

import { downloadWorkbook, uploadWorkbook, type WorkbookKind } from '@/api/services/ledger';
import { usePreferences } from '@/components/providers/PreferencesProvider';
import type { PickedDocument } from '@/services/device/DeviceServices';

import { useAction } from '../useAction';
import { useDevice } from '../useDevice';
import { useMemberSession } from '../useMemberSession';

/** Downloads the template or an export, and opens the share sheet with it. */
export function useShareWorkbook(kind: WorkbookKind, fileName: string) {
  const { apiClient, syncNow } = useMemberSession();
  const { shareFile } = useDevice();
  const { language } = usePreferences();
  return useAction(async () => {
    // Queued edits go first, so that the export has what this phone shows.
    if (kind === 'export') await syncNow();
    const bytes = await downloadWorkbook(apiClient, kind, language);
    await shareFile({ name: fileName, mimeType: WORKBOOK_MIME_TYPE, bytes });
  });
}

/** Previews `document` when it mounts, and imports it on `confirmation.run()`. */
export function useLedgerImport(document: PickedDocument) {
  const { apiClient, syncNow } = useMemberSession();
  const previewId = useId();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [importReport, setImportReport] = useState<LedgerReport | null>(null);

  async function uploadDocument(action: 'preview' | 'import'): Promise<LedgerReport> {
    if (document.byteCount > LEDGER_LIMITS.workbookBytes) {
      throw new DomainError('workbook_too_large', `the file exceeds ${LEDGER_LIMITS.workbookBytes} bytes`);
    }
    setUploadedFraction(0);
    // Queued edits go first, or a community that was created offline would be added a second time.
    await syncNow();
    return uploadWorkbook(apiClient, action, await document.readBytes(), setUploadedFraction);
  }

  const preview = useQuery({
    queryKey: ['ledgerPreview', previewId],
    queryFn: () => uploadDocument('preview'),
    staleTime: Infinity,
  });

  async function refreshStalePreview(error: unknown): Promise<never> {
    // Another member has changed a room since the preview. A new preview names the row.
    if (error instanceof DomainError && error.errorCode === 'workbook_has_errors') await preview.refetch();
    throw error;
  }

  const confirmation = useAction(async () => {
    setImportReport(await uploadDocument('import').catch(refreshStalePreview));
    await syncNow();
    void notificationAsync(NotificationFeedbackType.Success);
  });

  return { preview, confirmation, uploadedFraction, importReport };
}
