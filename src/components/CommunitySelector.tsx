import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { selectCommunities, selectCommunityFilter } from '@/redux/selectors';
import { communitySelected } from '@/redux/slices/filterSlice';
import { brandColors, createStylesHook, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Narrows Home and the tabs to one community. `useFilteredTable` follows it. */
export function CommunitySelector({ variant = 'translucent' }: { variant?: 'solid' | 'translucent' }) {
  const t = useTranslate();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const communities = useAppSelector(selectCommunities);
  const selectedId = useAppSelector(selectCommunityFilter);
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('common.allCommunities') },
    ...communities.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const color = variant === 'solid' ? 'text' : 'onHeader';

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={[styles.selector, styles[variant]]}>
        <Text variant="strong" color={color} numberOfLines={1} style={styles.label}>
          {options.find(({ value }) => value === selectedId)?.label}
        </Text>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('common.chooseCommunity')}
          options={options}
          selectedValue={selectedId}
          onSelect={(communityId) => dispatch(communitySelected(communityId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selector: {
    flexShrink: 1,
    maxWidth: '60%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  solid: { backgroundColor: colors.card },
  translucent: { backgroundColor: brandColors.translucentWhite },
}));
