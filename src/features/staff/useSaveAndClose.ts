import { useToast } from '@/components/providers/ToastProvider';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

/** Ends a form that saves on the server. With null `changedFields`, the screen closes without a request. */
export function useSaveAndClose<Fields>(saveFields: (fields: Fields) => Promise<unknown>) {
  const t = useTranslate();
  const showToast = useToast();
  return async function saveAndClose(changedFields: Fields | null): Promise<void> {
    if (changedFields) {
      await saveFields(changedFields);
      showToast(t('staff.saved'));
    }
    closeScreen();
  };
}
