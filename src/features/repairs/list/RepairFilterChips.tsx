import { REPAIR_STATUSES } from '@lintel/domain';
import { useState } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { OptionSheet } from '@/components/OptionSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { usePriorityOptions } from '../usePriorityOptions';
import type { RepairFilters } from './useRepairFilters';

interface RepairFilterChipsProps {
  filters: RepairFilters;
  unfinishedCount: number;
  onChange: (changes: Partial<RepairFilters>) => void;
}

export function RepairFilterChips({ filters, unfinishedCount, onChange }: RepairFilterChipsProps) {
  const t = useTranslate();
  const priorityOptions = usePriorityOptions();
  const [openSheet, setOpenSheet] = useState<'status' | 'priority' | null>(null);
  const { status, priority, isMine } = filters;
  const statusOptions = [
    { value: null, label: t('repairs.filter.anyStatus') },
    ...REPAIR_STATUSES.map((value) => ({ value, label: t(`repairs.status.${value}`) })),
  ];

  return (
    <>
      <ChipScroller>
        <Chip
          role="checkbox"
          label={`${t('repairs.filter.unfinished')} ${unfinishedCount}`}
          isSelected={status === 'unfinished'}
          onPress={() => onChange({ status: status === 'unfinished' ? null : 'unfinished' })}
        />
        <Chip
          role="checkbox"
          label={t('repairs.filter.mine')}
          isSelected={isMine}
          onPress={() => onChange({ isMine: !isMine })}
        />
        <Chip
          label={statusOptions.find(({ value }) => value === status)?.label ?? t('repairs.filter.status')}
          trailingIcon="chevron-down"
          isSelected={status !== 'unfinished'}
          onPress={() => setOpenSheet('status')}
        />
        <Chip
          label={priority ? t(`repairs.priority.${priority}`) : t('repairs.field.priority')}
          trailingIcon="chevron-down"
          isSelected={priority !== null}
          onPress={() => setOpenSheet('priority')}
        />
      </ChipScroller>
      {openSheet === 'status' && (
        <OptionSheet
          title={t('repairs.filter.status')}
          options={[{ value: 'unfinished', label: t('repairs.filter.unfinished') }, ...statusOptions]}
          selectedValue={status}
          onSelect={(value) => onChange({ status: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'priority' && (
        <OptionSheet
          title={t('repairs.field.priority')}
          options={[{ value: null, label: t('repairs.filter.anyPriority') }, ...priorityOptions]}
          selectedValue={priority}
          onSelect={(value) => onChange({ priority: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
