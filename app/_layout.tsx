export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';
export { RootLayout as default } from '@/components/shell/root-layout';

// Back leads to the Inbox also from a screen that a link opened on a cold start.
export const unstable_settings = { anchor: '(tabs)' };
