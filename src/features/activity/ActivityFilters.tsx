import { compareNaturally } from '@lintel/domain';
import { useState } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { OptionSheet } from '@/components/OptionSheet';
import type { ActivityFilter } from '@/hooks/queries/useActivityEvents';
import { useTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';

interface FilterChipProps {
  title: string;
  /** The label of the option that selects everything. */
  defaultLabel: string;
  options: { value: string; label: string }[];
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

function FilterChip({ title, defaultLabel, options, selectedId, onSelect }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find(({ value }) => value === selectedId)?.label ?? defaultLabel}
        isSelected={selectedId !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: defaultLabel }, ...options]}
          selectedValue={selectedId ?? null}
          onSelect={(id) => onSelect(id ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ActivityFilters({
  filter,
  onChange,
}: {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}) {
  const t = useTranslate();
  const communityOptions = useAppSelector(selectCommunities).map(({ id, name }) => ({ value: id, label: name }));
  const memberOptions = useTable('members')
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((first, second) => compareNaturally(first.label, second.label));
  return (
    <ChipScroller>
      <FilterChip
        title={t('common.chooseCommunity')}
        defaultLabel={t('common.allCommunities')}
        options={communityOptions}
        selectedId={filter.communityId}
        onSelect={(communityId) => onChange({ ...filter, communityId })}
      />
      <FilterChip
        title={t('activity.chooseMember')}
        defaultLabel={t('activity.everyone')}
        options={memberOptions}
        selectedId={filter.memberId}
        onSelect={(memberId) => onChange({ ...filter, memberId })}
      />
    </ChipScroller>
  );
}
