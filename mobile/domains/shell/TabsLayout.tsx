import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { AboveTabBar, TabBar } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { renderScreenLayout } from './navigator-config';

const TABS = [
  { route: 'index', icon: House },
  { route: 'calendar', icon: Calendar },
  { route: 'search', icon: Search, isRaised: true },
  { route: 'favorites', icon: Heart },
  { route: 'more', icon: LayoutGrid },
] as const;

export function TabsLayout(): ReactNode {
  return (
    <AboveTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        tabBar={(props) => <Bar {...props} />}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}

function Bar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useText();
  const current = state.routes[state.index]?.name;
  return (
    <TabBar
      tabs={TABS.map(({ route, ...look }) => ({
        ...look,
        label: t(route),
        isCurrent: route === current,
        onPress: () => navigation.navigate(route),
      }))}
    />
  );
}

const useText = defineTexts({
  index: { ja: 'ホーム', en: 'Home' },
  calendar: { ja: 'カレンダー', en: 'Calendar' },
  search: { ja: 'さがす', en: 'Search' },
  favorites: { ja: 'お気に入り', en: 'Favourites' },
  more: { ja: 'その他', en: 'More' },
});
