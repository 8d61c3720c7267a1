import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { Row } from '../Stack';
import { Text } from '../Text';
import { GradientHeader } from './GradientHeader';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Usually the search bar. */
  children?: ReactNode;
}

export function TabHeader({ title, trailing, children }: TabHeaderProps) {
  return (
    <GradientHeader>
      <Row gap="md" justify="space-between" style={styles.titleRow}>
        <Text role="heading" variant="headline" color="onHeader" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: sizes.touchTarget } });
