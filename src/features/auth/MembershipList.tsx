import type { Account } from '@lintel/domain';
import { ActivityIndicator, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useSwitchMembership } from '@/hooks/queries/useAccount';
import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, useTheme } from '@/theme';

interface MembershipListProps {
  account: Account;
  /** Draws a border, for a screen whose background is the card colour. */
  isOutlined?: boolean;
}

/** The account's organisations. Pressing one switches to it. */
export function MembershipList({ account, isOutlined }: MembershipListProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const switchMembership = useSwitchMembership();
  const switching = useAction(switchMembership.mutateAsync);
  const pendingMemberId = switching.isPending ? switchMembership.variables : null;
  const spinner = <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  return (
    <>
      <View style={isOutlined && styles.outline}>
        <RowCard>
          {account.memberships.map(({ memberId, organisationName, role }) => {
            const content = {
              title: organisationName,
              details: [t(`staff.roles.${role}`)],
              leading: <IconTile icon="briefcase" />,
            };
            return memberId === account.memberId ? (
              <ListRow
                key={memberId}
                {...content}
                trailing={<StatusBadge label={t('auth.currentOrganisation')} tone="success" />}
              />
            ) : (
              <ListRow
                key={memberId}
                {...content}
                trailing={memberId === pendingMemberId ? spinner : undefined}
                onPress={() => switching.run(memberId)}
              />
            );
          })}
        </RowCard>
      </View>
      <ErrorBanner error={switching.error} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
}));
