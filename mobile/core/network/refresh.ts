import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Remote } from './api';

/** A tab stays mounted, so it fetches anew each time that it comes into view. */
export function useRefreshOnReturn({ refetch }: Pick<Remote<unknown>, 'refetch'>): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
