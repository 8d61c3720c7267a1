import { getTimeOfDay, isTimeZone, type Organisation } from '@lintel/domain';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Field, useFieldStyles } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectTimeZone } from '@/redux/selectors';

import { getTimeZoneName } from './getTimeZoneName';

/** The `timeZone` field of the surrounding `FormScreen`. */
export function TimeZoneField() {
  const t = useTranslate();
  const fieldStyles = useFieldStyles();
  const { value, onChange } = useController<Pick<Organisation, 'timeZone'>>({ name: 'timeZone' }).field;
  const savedZone = useAppSelector(selectTimeZone);
  const now = useAppSelector(selectNow);
  const isLocked = useTable('credentials').length > 0;
  const [isOpen, setIsOpen] = useState(false);

  // Hermes has no Intl.supportedValuesOf, so the choice is the saved zone, the phone's and the translated ones.
  const translatedZones = Object.keys(t('settings.timeZones', { returnObjects: true }));
  const zones = [...new Set([savedZone, getCalendars()[0].timeZone ?? savedZone, ...translatedZones])].filter(
    isTimeZone,
  );

  return (
    <Field label={t('settings.timeZone')} hint={isLocked ? t('errors.time_zone_locked') : t('settings.timeZoneHint')}>
      <Touchable
        aria-label={`${t('settings.timeZone')}, ${getTimeZoneName(t, value)}`}
        disabled={isLocked}
        onPress={() => setIsOpen(true)}
        style={fieldStyles.box}
      >
        <Icon name="globe-outline" color="muted" />
        <Column isFlexible>
          <Text color={isLocked ? 'muted' : 'text'}>{getTimeZoneName(t, value)}</Text>
        </Column>
        <Icon name={isLocked ? 'lock-closed' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('settings.timeZone')}
          options={zones.map((zone) => ({
            value: zone,
            label: t('settings.timeZoneOption', { name: getTimeZoneName(t, zone), time: getTimeOfDay(now, zone) }),
          }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
