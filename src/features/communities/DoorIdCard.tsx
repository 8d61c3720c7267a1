import type { FieldValues } from 'react-hook-form';

import { Card } from '@/components/Card';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';

/** The optional id by which the door system knows a community or a building. */
export function DoorIdCard<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const t = useTranslate();
  return (
    <Card>
      <Text variant="heading">{t('communities.doorSystem')}</Text>
      <TextField
        {...props}
        placeholder={t('common.optional')}
        hint={t('communities.doorIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        isLast
      />
    </Card>
  );
}
