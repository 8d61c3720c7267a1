import { router } from 'expo-router';

/** Closes the screen. One that a link opened has no previous screen, and gives way to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
