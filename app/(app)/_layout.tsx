export { MemberLayout as default } from '@/features/navigation/MemberLayout';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/ErrorScreen';

/** A link to any screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
