import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from '@/components';
import type { AppStore } from '@/core/store/state';
import { LanguageProvider } from '@/core/text/LanguageProvider';
import { ThemeProvider } from '@/core/theme/ThemeProvider';

export function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactNode {
  return (
    <Provider store={store}>
      <LanguageProvider>
        <ThemeProvider>
          <AppFrame>{children}</AppFrame>
        </ThemeProvider>
      </LanguageProvider>
    </Provider>
  );
}
