import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import type { AppStore } from '@/core/store/state';
import { createAppStore } from '@/core/store/store';
import { Providers } from '@/domains/shell/Providers';

/** Renders a part of the app on a store of its own. */
export async function renderPart(part: ReactNode, prepare?: (store: AppStore) => unknown) {
  const { store, whenRestored } = createAppStore();
  await whenRestored;
  prepare?.(store);
  renderRouter({ index: () => <Providers store={store}>{part}</Providers> });
  return store;
}
