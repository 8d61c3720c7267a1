import { formatAddress, type Member } from '@lintel/domain';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMemberAddress } from '@/hooks/queries/useMembers';

import { getMemberTone, MemberBadge } from './MemberBadge';

export function MemberCard({ member, onPress }: { member: Member; onPress?: () => void }) {
  const address = useMemberAddress(member.id);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.displayName} tone={getMemberTone(member)} />
        {/* The badge wraps below a name or address that needs the whole width. */}
        <Row gap="sm" justify="space-between" isFlexible isWrapping>
          <Column style={styles.identity}>
            <Text variant="heading">{member.displayName}</Text>
            {address ? (
              <Text variant="caption" color="muted">
                {formatAddress(address)}
              </Text>
            ) : null}
          </Column>
          <MemberBadge member={member} />
        </Row>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ identity: { maxWidth: '100%' } });
