// The area and rent, which the form for one room and the bulk-add form share.
import {
  allowBlankText,
  amountTextSchema,
  areaSchema,
  createNumberTextSchema,
  formatAmount,
  type Room,
} from '@lintel/domain';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { AmountField } from '@/components/form/AmountField';
import { FieldPair } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';

export const roomDetailsSchema = z.object({
  areaM2: allowBlankText(createNumberTextSchema(areaSchema)),
  rentMonthly: allowBlankText(amountTextSchema),
});

export function formatRoomDetails({ areaM2, rentMonthly }: Partial<Pick<Room, 'areaM2' | 'rentMonthly'>> = {}) {
  return {
    areaM2: String(areaM2 ?? ''),
    rentMonthly: typeof rentMonthly === 'number' ? formatAmount(rentMonthly) : '',
  };
}

export function RoomDetailsFields() {
  const t = useTranslate();
  const { control } = useFormContext<z.input<typeof roomDetailsSchema>>();
  const placeholder = t('common.optional');
  return (
    <FieldPair>
      <TextField
        control={control}
        name="areaM2"
        label={t('rooms.area')}
        placeholder={placeholder}
        suffix="m²"
        keyboardType="decimal-pad"
      />
      <AmountField control={control} name="rentMonthly" label={t('rooms.rent')} placeholder={placeholder} isLast />
    </FieldPair>
  );
}
