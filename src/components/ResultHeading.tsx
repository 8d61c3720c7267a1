import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

/** A longer title is set smaller, so that it does not push the result off the screen. */
const MAX_HEADLINE_LENGTH = 30;

interface ResultHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The top of the screen on which a flow ends. */
export function ResultHeading({ icon, tone, title, message }: ResultHeadingProps) {
  return (
    <Column gap="md" aria-live="polite" style={styles.heading}>
      <IconTile icon={icon} tone={tone} size="hero" />
      <Column gap="xs">
        <Text role="heading" variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'} align="center">
          {title}
        </Text>
        <Text variant="small" color="muted" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
