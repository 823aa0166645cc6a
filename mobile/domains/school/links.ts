import { router } from 'expo-router';

export const SCHOOL_TABS = ['overview', 'history', 'exams', 'events', 'memo'] as const;
export type SchoolTab = (typeof SCHOOL_TABS)[number];

export function openSchool(id: string, tab?: SchoolTab): void {
  router.push({ pathname: '/schools/[id]', params: { id, ...(tab && { tab }) } });
}
