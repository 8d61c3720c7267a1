import { CONSENT_VERSION, type Credential } from '@lintel/domain';
import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemberName } from '@/hooks/useMemberName';
import { useTranslate } from '@/hooks/useTranslate';

import { type BiometricType, ConsentNotice } from '../biometrics/ConsentNotice';

export function ConsentSection({
  type,
  consent,
}: {
  type: BiometricType;
  consent: NonNullable<Credential['consent']>;
}) {
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const memberName = useMemberName(consent.memberId) ?? t('access.detail.otherMember');
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  return (
    <Section title={t('access.consent.heading')}>
      <RowCard>
        <InfoRow label={t('access.consent.givenAt')} value={formatDateTime(consent.recordedAt)} />
        <InfoRow label={t('access.consent.recordedBy')} value={memberName} />
        <InfoRow
          label={t('access.consent.notice')}
          value={t('access.consent.version', { version: consent.version })}
          // The app has only the text of the present version.
          onPress={consent.version === CONSENT_VERSION ? () => setIsNoticeOpen(true) : undefined}
        />
      </RowCard>
      {isNoticeOpen && (
        <Sheet title={t(`access.consent.title.${type}`)} onClose={() => setIsNoticeOpen(false)}>
          <ConsentNotice type={type} />
        </Sheet>
      )}
    </Section>
  );
}
