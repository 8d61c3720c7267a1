import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePermission } from '@/hooks/usePermission';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

/** Lets a manager end the red alert for an imported tenant who has moved out. */
export function UnmanagedAccessCard({ tenancyId }: { tenancyId: string }) {
  const t = useTranslate();
  const canRecord = usePermission('manageCredentials');
  const submitEdit = useSubmitEdit();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{t('moveOut.oldAccess')}</Text>
        <Text variant="small" color="muted">
          {canRecord ? t('moveOut.oldAccessSteps') : t('moveOut.oldAccessNeedsManager')}
        </Text>
      </Column>
      {canRecord && (
        <Button label={t('moveOut.recordRemoved')} variant="danger" isCompact onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="key"
          tone="warning"
          title={t('moveOut.recordRemovedTitle')}
          message={t('moveOut.recordRemovedMessage')}
          confirmLabel={t('moveOut.recordRemovedConfirm')}
          onConfirm={() => submitEdit({ op: 'recordUnmanagedAccessRemoved', payload: { tenancyId } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
