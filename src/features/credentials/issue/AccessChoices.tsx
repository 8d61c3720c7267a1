import { CREDENTIAL_TYPES, type CredentialType } from '@lintel/domain';
import { useState } from 'react';

import { ChoiceTile } from '@/components/ChoiceTile';
import { Column, Row } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';

import type { BiometricType } from '../biometrics/ConsentNotice';
import { ConsentSheet } from '../biometrics/ConsentSheet';
import { ConsentStatus } from '../biometrics/ConsentStatus';
import { FaceCaptureFlow } from '../biometrics/FaceCaptureFlow';
import { CREDENTIAL_ICONS } from '../credentialStatus';
import type { AccessChoice } from './accessChoice';

interface AccessChoicesProps {
  holderName: string;
  choices: AccessChoice[];
  /** Also receives a retaken photo. */
  onSelect: (choice: AccessChoice) => void;
  /** With it the tiles are checkboxes, and without it radio buttons. */
  onDeselect?: (type: CredentialType) => void;
}

/** The three tiles of one holder, with the consent and the photo that a choice needs first. */
export function AccessChoices({ holderName, choices, onSelect, onDeselect }: AccessChoicesProps) {
  const t = useTranslate();
  const [openFlow, setOpenFlow] = useState<BiometricType | null>(null);
  const isSelected = (type: CredentialType) => choices.some((choice) => choice.type === type);
  const closeFlow = () => setOpenFlow(null);

  function toggleType(type: CredentialType): void {
    if (isSelected(type)) onDeselect?.(type);
    else if (type === 'passcode') onSelect({ type });
    else setOpenFlow(type);
  }

  function selectFingerprint(): void {
    onSelect({ type: 'fingerprint' });
    closeFlow();
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        {CREDENTIAL_TYPES.map((type) => (
          <ChoiceTile
            key={type}
            role={onDeselect ? 'checkbox' : 'radio'}
            icon={CREDENTIAL_ICONS[type]}
            label={t(`credentials.types.${type}`)}
            accessibleName={`${t(`credentials.types.${type}`)}, ${holderName}`}
            isSelected={isSelected(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </Row>
      {isSelected('fingerprint') && <ConsentStatus type="fingerprint" />}
      {isSelected('face') && <ConsentStatus type="face" onRetake={() => setOpenFlow('face')} />}
      {openFlow === 'fingerprint' && (
        <ConsentSheet type="fingerprint" holderName={holderName} onConsent={selectFingerprint} onClose={closeFlow} />
      )}
      {openFlow === 'face' && (
        <FaceCaptureFlow
          holderName={holderName}
          hasConsent={isSelected('face')}
          onCapture={(facePhotoRef) => onSelect({ type: 'face', facePhotoRef })}
          onClose={closeFlow}
        />
      )}
    </Column>
  );
}
