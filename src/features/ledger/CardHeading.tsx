import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function CardHeading({ icon, tone, title, message }: CardHeadingProps) {
  return (
    <Row gap="md" aria-live="polite">
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
