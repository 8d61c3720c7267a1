import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { ConfirmDialog } from '../ConfirmDialog';

interface LeaveGuardOptions {
  /** True while leaving would lose something. */
  isGuarded: boolean;
  /** Replaces leaving for Android's back button and the iOS swipe, to go one step back in a flow. */
  onStepBack?: () => void;
  texts?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks before the screen closes. The screen renders `dialog`. */
export function useLeaveGuard({ isGuarded, onStepBack, texts }: LeaveGuardOptions) {
  const t = useTranslate();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | 'close' | null>(null);

  usePreventRemove(isGuarded || Boolean(onStepBack), ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else if (onStepBack) onStepBack();
    else setBlockedAction(action);
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  /** Lets `saveAndLeave` close the screen. If it throws, the guard is on again. */
  function runUnguarded(saveAndLeave: () => Promise<void>): Promise<void> {
    allowLeaving();
    return saveAndLeave().catch((error: unknown) => {
      isLeavingAllowed.current = false;
      throw error;
    });
  }

  function leaveScreen(): void {
    allowLeaving();
    if (blockedAction && blockedAction !== 'close') navigation.dispatch(blockedAction);
    else closeScreen();
  }

  const dialog = blockedAction && (
    <ConfirmDialog
      icon="alert-circle"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...texts}
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
  return {
    dialog,
    allowLeaving,
    runUnguarded,
    requestClose: isGuarded ? () => setBlockedAction('close') : leaveScreen,
  };
}
