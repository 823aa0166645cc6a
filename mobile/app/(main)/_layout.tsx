export { Crash as ErrorBoundary } from '@/components';
export { MainLayout as default } from '@/domains/shell/MainLayout';

// A page that is opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
