import { type Building, getRoomNumberKey, type Room, roomNumberSchema } from '@lintel/domain';

import { Card } from '@/components/Card';
import { FieldPair } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useTranslate } from '@/hooks/useTranslate';

import { createFloorTextSchema } from './floorTextSchema';
import { formatRoomDetails, RoomDetailsFields, roomDetailsSchema } from './RoomDetailsFields';
import { useBuildingRooms } from './useBuildingRooms';

type RoomFields = Pick<Room, 'number' | 'floor' | 'areaM2' | 'rentMonthly'>;

interface RoomFormProps {
  title: string;
  building: Building;
  /** The room that is being edited, whose own number is not a duplicate. */
  roomId?: string;
  initialFields?: Partial<RoomFields>;
  onSubmit: (fields: RoomFields) => Promise<void>;
}

export function RoomForm({ title, building, roomId, initialFields, onSubmit }: RoomFormProps) {
  const t = useTranslate();
  const usedKeys = useBuildingRooms(building.id)
    .filter((room) => room.id !== roomId)
    .map((room) => getRoomNumberKey(room.number));
  const schema = roomDetailsSchema.extend({
    number: roomNumberSchema.refine((number) => !usedKeys.includes(getRoomNumberKey(number)), 'room_number_taken'),
    floor: createFloorTextSchema(building),
  });
  const form = useZodForm(schema, {
    number: initialFields?.number ?? '',
    floor: String(initialFields?.floor ?? ''),
    ...formatRoomDetails(initialFields),
  });

  return (
    <FormScreen title={title} subtitle={building.name} form={form} submitLabel={t('common.save')} onSubmit={onSubmit}>
      <Card>
        <FieldPair>
          <TextField
            control={form.control}
            name="number"
            label={t('rooms.number')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus={!initialFields}
          />
          <TextField
            control={form.control}
            name="floor"
            label={t('rooms.floor')}
            placeholder={`1–${building.floors}`}
            keyboardType="number-pad"
          />
        </FieldPair>
        <RoomDetailsFields />
      </Card>
    </FormScreen>
  );
}
