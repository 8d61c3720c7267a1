import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';

import { RowCard } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the action and says why. */
  disabledReason?: string | false;
}

interface ActionMenuProps {
  title: string;
  /** A false entry is an action that the member may not take. */
  actions: (MenuAction | false | undefined)[];
  variant?: 'plain' | 'header';
}

function ActionRow({ action, onClose }: { action: MenuAction; onClose: () => void }) {
  const { label, icon, onPress, isDestructive, disabledReason } = action;
  if (disabledReason) {
    return (
      <ListRow
        title={label}
        titleColor="muted"
        details={[disabledReason]}
        leading={<IconTile icon={icon} tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={label}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />}
      trailing={null}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
}

/** A "more" button that opens a sheet of actions. It is hidden when there are none. */
export function ActionMenu({ title, actions, variant = 'header' }: ActionMenuProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon={variant === 'header' ? 'ellipsis-horizontal' : 'ellipsis-vertical'}
        label={t('common.moreActions', { name: title })}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <RowCard>
            {actions.map((action) => action && <ActionRow key={action.label} action={action} onClose={closeSheet} />)}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
