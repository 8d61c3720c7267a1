import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { radius, spacing } from '@/theme';

const TOAST_DURATION_MS = 3500;
/** Clears the tab bar and a bottom bar. */
const TOAST_BOTTOM_OFFSET = 76;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a short confirmation. It stays visible when the screen closes. */
export function useToast(): (message: string) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const styles = StyleSheet.create({
  wrapper: { bottom: TOAST_BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.card },
});
