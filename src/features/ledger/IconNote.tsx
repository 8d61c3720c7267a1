import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ForegroundColor } from '@/theme';

interface IconNoteProps {
  icon: IconName;
  color: ForegroundColor;
  text: string;
  detail?: string;
}

export function IconNote({ icon, color, text, detail }: IconNoteProps) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <Column isFlexible>
        <Text variant="small">{text}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
