import { IconTile } from '@/components/IconTile';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { CREDENTIAL_ICONS, getIconTone } from './credentialStatus';

export function CredentialIcon({ credential }: { credential: CachedRecord<'credentials'> }) {
  const tone = useAppSelector((state) => getIconTone(credential, selectNow(state)));
  return <IconTile icon={CREDENTIAL_ICONS[credential.type]} tone={tone} />;
}
