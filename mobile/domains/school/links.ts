import { router } from 'expo-router';

export type SchoolTab = 'overview' | 'history' | 'exams' | 'events' | 'memo';

export function openSchool(id: string, tab?: SchoolTab): void {
  router.push({ pathname: '/schools/[id]', params: { id, ...(tab && { tab }) } });
}
