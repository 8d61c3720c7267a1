import { formatAddress, type Member } from '@lintel/domain';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMemberAddress } from '@/hooks/queries/useMembers';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { getMemberTone, MemberBadge } from './MemberBadge';

export function MemberCard({ member, onPress }: { member: Member; onPress?: () => void }) {
  const address = useMemberAddress(member.id);
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.displayName} tone={getMemberTone(member)} />
        <Column gap="xs" isFlexible>
          <Column>
            <Text variant="heading">{member.displayName}</Text>
            {address ? (
              <Text variant="caption" color="muted">
                {formatAddress(address)}
              </Text>
            ) : null}
          </Column>
          {isNarrow && (
            <Row>
              <MemberBadge member={member} />
            </Row>
          )}
        </Column>
        {!isNarrow && <MemberBadge member={member} />}
      </Row>
    </Card>
  );
}
