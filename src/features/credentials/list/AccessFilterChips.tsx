import { CREDENTIAL_TYPES } from '@lintel/domain';
import { useState } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { OptionSheet } from '@/components/OptionSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { STATUS_FILTERS, type StatusFilter, type TypeFilter } from './accessFilters';

interface AccessFilterChipsProps {
  status: StatusFilter;
  type: TypeFilter;
  problemCount: number;
  onChange: (changes: { status: StatusFilter } | { type: TypeFilter }) => void;
}

export function AccessFilterChips({ status, type, problemCount, onChange }: AccessFilterChipsProps) {
  const t = useTranslate();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const typeOptions: { value: TypeFilter; label: string }[] = [
    ...CREDENTIAL_TYPES.map((value) => ({ value, label: t(`credentials.types.${value}`) })),
    { value: 'visitor', label: t('credentials.visitorPasscode') },
  ];
  return (
    <>
      <ChipScroller>
        <Chip
          label={typeOptions.find(({ value }) => value === type)?.label ?? t('access.type')}
          trailingIcon="chevron-down"
          isSelected={type !== null}
          onPress={() => setIsChoosingType(true)}
        />
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={[t(`access.filters.${filter}`), filter === 'problems' && problemCount].filter(Boolean).join(' ')}
            isSelected={filter === status}
            onPress={() => onChange({ status: filter })}
          />
        ))}
      </ChipScroller>
      {isChoosingType && (
        <OptionSheet
          title={t('access.type')}
          options={[{ value: null, label: t('access.allTypes') }, ...typeOptions]}
          selectedValue={type}
          onSelect={(value) => onChange({ type: value })}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </>
  );
}
