import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowContainer } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatRoomLabel, formatRoomLine, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { createStylesHook, radius, spacing } from '@/theme';

import { CREDENTIAL_ACTIONS, type CredentialAction, getProblemTone } from '../credentialActions';
import { CredentialBadge } from '../CredentialBadge';
import { CredentialIcon } from '../CredentialIcon';
import { getCredentialRoute } from '../credentialRoutes';
import { useCredentialDescription } from '../useCredentialDescription';
import { useStartAction } from '../useStartAction';

const ICON_TILE_WIDTH = 40;

interface AccessRowProps {
  credential: CachedRecord<'credentials'>;
  /** What the list covers, which decides how much of the address a row repeats. */
  scope: 'organisation' | 'community' | 'room';
}

function ActionButton({ credentialId, action }: { credentialId: string; action: CredentialAction }) {
  const t = useTranslate();
  const startAction = useStartAction(credentialId, (prompt) => router.push(getCredentialRoute(credentialId, prompt)));
  return (
    <View style={useStyles().action}>
      <Button
        label={t(`access.actions.${action}`)}
        icon={CREDENTIAL_ACTIONS[action].icon}
        variant="text"
        isCompact
        onPress={() => startAction(action)}
      />
    </View>
  );
}

/** A credential in a list, with the button that fixes its problem. */
export function AccessRow({ credential, scope }: AccessRowProps) {
  const styles = useStyles();
  const location = useRoomLocation(credential.roomId);
  const { typeName, period, problem, explanation, mainAction } = useCredentialDescription(credential);
  const formatLocation = scope === 'organisation' ? formatRoomLine : formatRoomLabel;
  return (
    <>
      <RowContainer onPress={() => router.push(getCredentialRoute(credential.id))}>
        <View style={styles.icon}>
          <CredentialIcon credential={credential} />
        </View>
        <View style={styles.text}>
          <Row gap="sm">
            <Text variant="strong" numberOfLines={2} style={styles.holderName}>
              {credential.holderName}
            </Text>
            <CredentialBadge credential={credential} />
          </Row>
          {location && scope !== 'room' && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {formatLocation(location)}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {`${typeName} · ${period}`}
          </Text>
          {explanation && (
            <Text variant="badge" color={problem ? getProblemTone(problem) : 'text'}>
              {explanation}
            </Text>
          )}
        </View>
      </RowContainer>
      {problem && mainAction && <ActionButton credentialId={credential.id} action={mainAction} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: 2 },
  holderName: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: spacing.lg + ICON_TILE_WIDTH + spacing.md,
    marginRight: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
