import { type RoomLocation, shortTextSchema, ticketFieldsSchema } from '@lintel/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useZodForm } from '@/components/form/useZodForm';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { formatRoomLabel } from '@/hooks/useRoomLocation';
import { useCurrentTenancy, useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

import { RoomPicker } from '../../rooms/RoomPicker';
import { PhotoGrid } from '../photos/PhotoGrid';
import { usePriorityOptions } from '../usePriorityOptions';
import { CategoryField } from './CategoryField';

const formSchema = ticketFieldsSchema.extend({
  // The form starts with no category, so that none is saved by accident.
  category: z.string().pipe(ticketFieldsSchema.shape.category),
  reportedBy: shortTextSchema.nullish(),
  photoRefs: z.array(z.string()),
});
type RepairFields = z.output<typeof formSchema>;

interface RepairFormProps {
  location: RoomLocation;
  initialFields?: Partial<RepairFields>;
  onRoomChange: (roomId: string) => void;
  onSubmit: (fields: RepairFields) => Promise<void>;
}

/** The back button and the back swipe return to the form, which keeps its values. */
function RoomChangePicker({ onSelect, onClose }: { onSelect: (roomId: string) => void; onClose: () => void }) {
  const t = useTranslate();
  useLeaveGuard({ isGuarded: true, onStepBack: onClose });
  const selectRoom = (roomId: string) => {
    onSelect(roomId);
    onClose();
  };
  return <RoomPicker title={t('repairs.chooseRoom')} onSelect={selectRoom} onClose={onClose} />;
}

export function RepairForm({ location, initialFields, onRoomChange, onSubmit }: RepairFormProps) {
  const t = useTranslate();
  const { member } = useAppSelector(selectProfile);
  const tenant = useTenant(useCurrentTenancy(location.room));
  const priorityOptions = usePriorityOptions();
  const [isChangingRoom, setIsChangingRoom] = useState(false);
  const form = useZodForm(formSchema, {
    category: '',
    priority: 'normal',
    description: '',
    reportedBy: '',
    photoRefs: [],
    ...initialFields,
  });
  const { control, setValue, getValues } = form;
  const [priority, reportedBy, photoRefs] = useWatch({ control, name: ['priority', 'reportedBy', 'photoRefs'] });
  const setPhotoRefs = (photoIds: string[]) => setValue('photoRefs', photoIds, { shouldDirty: true });
  if (isChangingRoom) return <RoomChangePicker onSelect={onRoomChange} onClose={() => setIsChangingRoom(false)} />;

  return (
    <FormScreen title={t('repairs.new')} form={form} submitLabel={t('repairs.create')} onSubmit={onSubmit}>
      <RowCard>
        <ListRow
          title={formatRoomLabel(location)}
          details={[location.community.name]}
          leading={<IconTile icon="bed" />}
          onPress={() => setIsChangingRoom(true)}
        />
      </RowCard>
      <Card>
        <CategoryField control={control} name="category" />
        <TextField
          control={control}
          name="description"
          label={t('repairs.field.description')}
          placeholder={t('repairs.descriptionPlaceholder')}
          multiline
        />
        <Field label={t('repairs.field.photos')}>
          <PhotoGrid
            photoIds={photoRefs}
            onAdd={(photoIds) => setPhotoRefs([...getValues('photoRefs'), ...photoIds])}
            onRemove={(photoId) => setPhotoRefs(photoRefs.filter((id) => id !== photoId))}
          />
        </Field>
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="priority"
          label={t('repairs.field.priority')}
          options={priorityOptions}
          warning={priority === 'urgent' && t('repairs.urgentHint')}
        />
        <TextField
          control={control}
          name="reportedBy"
          label={t('repairs.field.reportedBy')}
          placeholder={t('repairs.ownName', { name: member.displayName })}
          autoCapitalize="words"
          isLast
        />
        {tenant && (
          <Row>
            <Chip
              role="checkbox"
              label={`${t('repairs.tenant')} · ${tenant.name}`}
              isSelected={reportedBy === tenant.name}
              onPress={() =>
                setValue('reportedBy', reportedBy === tenant.name ? '' : tenant.name, { shouldValidate: true })
              }
            />
          </Row>
        )}
      </Card>
    </FormScreen>
  );
}
