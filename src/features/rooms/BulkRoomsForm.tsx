import { type Building, DEFAULT_ROOM_NUMBER_PATTERN, type Room, type RoomRange } from '@lintel/domain';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FieldPair } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';

import { formatRoomDetails, RoomDetailsFields, roomDetailsSchema } from './RoomDetailsFields';
import { RoomNumberPreview } from './RoomNumberPreview';
import { createRoomRangeSchema } from './roomRangeSchema';

export type BulkRoomFields = Pick<Room, 'areaM2' | 'rentMonthly'> & { range: RoomRange };

interface BulkRoomsFormProps {
  building: Building;
  initialFields?: Partial<BulkRoomFields>;
  onSubmit: (fields: BulkRoomFields) => Promise<void>;
}

export function BulkRoomsForm({ building, initialFields, onSubmit }: BulkRoomsFormProps) {
  const t = useTranslate();
  const rangeSchema = createRoomRangeSchema(building);
  const initialRange = initialFields?.range;
  const form = useZodForm(roomDetailsSchema.extend({ range: rangeSchema }), {
    range: {
      fromFloor: String(initialRange?.fromFloor ?? 1),
      toFloor: String(initialRange?.toFloor ?? building.floors),
      roomsPerFloor: String(initialRange?.roomsPerFloor ?? ''),
      pattern: initialRange?.pattern ?? DEFAULT_ROOM_NUMBER_PATTERN,
    },
    ...formatRoomDetails(initialFields),
  });
  const { control } = form;
  const rangeInput = useWatch({ control, name: 'range' });
  const numberFieldProps = { control, keyboardType: 'number-pad', selectTextOnFocus: true } as const;

  return (
    <FormScreen
      title={t('rooms.addRooms')}
      subtitle={building.name}
      form={form}
      submitLabel={t('rooms.addRooms')}
      onSubmit={onSubmit}
    >
      <Card>
        <FieldPair>
          <TextField {...numberFieldProps} name="range.fromFloor" label={t('rooms.fromFloor')} />
          <TextField {...numberFieldProps} name="range.toFloor" label={t('rooms.toFloor')} />
        </FieldPair>
        <FieldPair>
          <TextField
            {...numberFieldProps}
            name="range.roomsPerFloor"
            label={t('rooms.roomsPerFloor')}
            autoFocus={!initialFields}
          />
          <TextField
            control={control}
            name="range.pattern"
            label={t('rooms.pattern')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldPair>
        <Text variant="caption" color="muted">
          {t('rooms.patternHint')}
        </Text>
      </Card>
      <RoomNumberPreview buildingId={building.id} range={rangeSchema.safeParse(rangeInput).data} />
      <Card>
        <Text variant="heading">{t('rooms.forEveryRoom')}</Text>
        <RoomDetailsFields />
      </Card>
    </FormScreen>
  );
}
