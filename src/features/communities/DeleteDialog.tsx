import type { Edit } from '@lintel/domain';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/providers/ToastProvider';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

interface DeleteDialogProps {
  name: string;
  message: string;
  edit: Edit;
  onDeleted?: () => void;
  onClose: () => void;
}

/** Confirms the deletion of a community, building or room. */
export function DeleteDialog({ name, message, edit, onDeleted, onClose }: DeleteDialogProps) {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const showToast = useToast();

  async function deleteRecord(): Promise<void> {
    await submitEdit(edit);
    showToast(t('communities.deleted', { name }));
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      icon="trash"
      title={t('communities.deleteTitle', { name })}
      message={message}
      confirmLabel={t('common.delete')}
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}
