import { type Credential, generatePasscode } from '@lintel/domain';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useDevice } from '@/hooks/useDevice';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

import { FaceCaptureFlow } from '../biometrics/FaceCaptureFlow';
import { CREDENTIAL_ACTIONS } from '../credentialActions';
import type { RevealedPasscodes } from '../PasscodeReveal';
import { useCredentialDescription } from '../useCredentialDescription';
import type { PromptedAction } from '../useStartAction';

const DIALOG_TONES = { retryPasscode: 'info', reset: 'warning', revoke: 'danger', recordRemoved: 'danger' } as const;

interface ActionPromptProps {
  action: PromptedAction;
  credential: Credential;
  onNewPasscode: (revealed: RevealedPasscodes) => void;
  onClose: () => void;
}

/** Asks for the confirmation or the photo that `action` needs, and then queues its edit. */
export function ActionPrompt({ action, credential, onNewPasscode, onClose }: ActionPromptProps) {
  const t = useTranslate();
  const { createId, getRandomBytes } = useDevice().cryptography;
  const { period } = useCredentialDescription(credential);
  const submitEdit = useSubmitEdit();
  const { id: credentialId, roomId, holderName } = credential;

  if (action === 'retakePhoto') {
    return (
      <FaceCaptureFlow
        holderName={holderName}
        hasConsent
        onCapture={(facePhotoRef) => submitEdit({ op: 'retryCredential', payload: { credentialId, facePhotoRef } })}
        onClose={onClose}
      />
    );
  }

  async function retryPasscode(): Promise<void> {
    const passcode = generatePasscode(getRandomBytes);
    const { itemId } = await submitEdit({ op: 'retryCredential', payload: { credentialId, passcode } });
    onNewPasscode({ itemId, roomId, period, passcodes: [{ credentialId, holderName, passcode }] });
  }

  async function resetPasscode(): Promise<void> {
    const passcode = generatePasscode(getRandomBytes);
    const newCredentialId = createId();
    const { itemId } = await submitEdit({ op: 'resetPasscode', payload: { credentialId, newCredentialId, passcode } });
    onNewPasscode({ itemId, roomId, period, passcodes: [{ credentialId: newCredentialId, holderName, passcode }] });
  }

  const confirmHandlers = {
    retryPasscode,
    reset: resetPasscode,
    revoke: () => submitEdit({ op: 'revokeCredential', payload: { credentialId } }),
    recordRemoved: () => submitEdit({ op: 'recordCredentialRemoved', payload: { credentialId } }),
  };
  return (
    <ConfirmDialog
      icon={CREDENTIAL_ACTIONS[action].icon}
      tone={DIALOG_TONES[action]}
      title={t(`access.dialogs.${action}.title`)}
      message={t(`access.dialogs.${action}.message`, { name: holderName })}
      confirmLabel={t(`access.dialogs.${action}.confirm`)}
      onConfirm={confirmHandlers[action]}
      onClose={onClose}
    />
  );
}
