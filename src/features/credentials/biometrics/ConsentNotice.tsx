import type { CredentialType } from '@lintel/domain';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

export type BiometricType = Exclude<CredentialType, 'passcode'>;

function Clause({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color="primary" />
      <Column isFlexible>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

export function ConsentNotice({ type }: { type: BiometricType }) {
  const t = useTranslate();
  const organisation = useAppSelector((state) => selectProfile(state).organisation.name);
  return (
    <Card>
      <Clause
        icon="business-outline"
        title={t('access.consent.purposeTitle')}
        text={t('access.consent.purpose', { organisation })}
      />
      <Clause
        icon="cloud-upload-outline"
        title={t('access.consent.uploadTitle')}
        text={t(`access.consent.upload.${type}`)}
      />
      <Clause
        icon="time-outline"
        title={t('access.consent.retentionTitle')}
        text={t(`access.consent.retention.${type}`)}
      />
      <Clause
        icon="hand-left-outline"
        title={t('access.consent.withdrawalTitle')}
        text={t('access.consent.withdrawal')}
      />
    </Card>
  );
}
