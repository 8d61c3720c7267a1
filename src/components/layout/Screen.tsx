import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

export function Screen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
