import type { RoomLocation } from '@lintel/domain';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatRoomAddress } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import type { RevealedPasscodes } from '../PasscodeReveal';
import { useCredentialDescription } from '../useCredentialDescription';
import { PROMPTED_ACTIONS, useStartAction } from '../useStartAction';
import { ActionPrompt } from './ActionPrompt';
import { ConsentSection } from './ConsentSection';
import { CredentialFacts } from './CredentialFacts';
import { CredentialSummary } from './CredentialSummary';
import { ProblemAdvice } from './ProblemAdvice';

interface CredentialDetailProps {
  credential: CachedRecord<'credentials'>;
  location: RoomLocation;
  /** Opens its prompt on mount, if it is the credential's main action. */
  requestedAction: string | undefined;
  onNewPasscode: (revealed: RevealedPasscodes) => void;
}

export function CredentialDetail({ credential, location, requestedAction, onNewPasscode }: CredentialDetailProps) {
  const t = useTranslate();
  const { typeName, problem, mainAction, removalAction } = useCredentialDescription(credential);
  const [promptedAction, setPromptedAction] = useState(
    PROMPTED_ACTIONS.find((action) => action === requestedAction && action === mainAction),
  );
  const startAction = useStartAction(credential.id, setPromptedAction);
  const actions = [removalAction, mainAction].filter((action) => action !== null);

  return (
    <DetailScreen
      title={typeName}
      subtitle={formatRoomAddress(location)}
      actions={
        actions.length > 0 &&
        actions.map((action) => (
          <Button
            key={action}
            label={t(`access.actions.${action}`)}
            variant={action === mainAction ? 'primary' : 'outline'}
            isFlexible
            onPress={() => startAction(action)}
          />
        ))
      }
    >
      <CredentialSummary credential={credential} />
      {problem && <ProblemAdvice problem={problem} credential={credential} location={location} />}
      <SyncBanner />
      <CredentialFacts credential={credential} location={location} />
      {credential.type !== 'passcode' && credential.consent && (
        <ConsentSection type={credential.type} consent={credential.consent} />
      )}
      {promptedAction && (
        <ActionPrompt
          action={promptedAction}
          credential={credential}
          onNewPasscode={onNewPasscode}
          onClose={() => setPromptedAction(undefined)}
        />
      )}
    </DetailScreen>
  );
}
