import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';

/** Returns a function that queues a retry which needs no new passcode or photo. */
export function useRetrySync(): (credentialId: string, onQueued?: () => void) => void {
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const retrying = useAction((credentialId: string, onQueued?: () => void) =>
    submitEdit({ op: 'retryCredential', payload: { credentialId } }).then(onQueued, showError),
  );
  return retrying.run;
}
