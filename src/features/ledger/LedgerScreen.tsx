import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';
import type { PickedDocument } from '@/services/device/DeviceServices';

import { ManagersOnly } from '../staff/ManagersOnly';
import { ImportFlow } from './ImportFlow';
import { LedgerOverview } from './LedgerOverview';

export function LedgerScreen() {
  const t = useTranslate();
  const { pickDocument, cryptography } = useDevice();
  const showError = useErrorToast();
  // The id restarts the flow when a corrected file has the same name as the one before it.
  const [selection, setSelection] = useState<{ id: string; document: PickedDocument } | null>(null);
  const filePicker = useAction(async () => {
    const document = await pickDocument().catch(showError);
    if (document) setSelection({ id: cryptography.createId(), document });
  });

  return (
    <ManagersOnly title={t('ledger.title')}>
      {selection ? (
        <ImportFlow
          key={selection.id}
          document={selection.document}
          onChooseFile={filePicker.run}
          onClose={() => setSelection(null)}
        />
      ) : (
        <LedgerOverview onChooseFile={filePicker.run} />
      )}
    </ManagersOnly>
  );
}
