import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function EmptySectionCard({ message }: { message: string }) {
  return (
    <Card>
      <Text variant="small" color="muted">
        {message}
      </Text>
    </Card>
  );
}
