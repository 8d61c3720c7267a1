import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface SelectionRowProps {
  role: keyof typeof ICONS;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionRow({ role, title, description, isSelected, onPress }: SelectionRowProps) {
  const icon = isSelected ? ICONS[role].selected : ICONS[role].unselected;
  return (
    <Touchable
      role={role}
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow
        title={title}
        details={[description]}
        leading={<Icon name={icon} size={24} color={isSelected ? 'primary' : 'muted'} />}
      />
    </Touchable>
  );
}
