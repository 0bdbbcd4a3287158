import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useCurrentChallenge } from '@/entities/challenge';
import { PillTabBar } from '@/shared/components/pill-tab-bar';

const TABS = [
  { route: 'index', name: 'challenge', icon: 'pizza' },
  { route: 'leaderboard', name: 'leaderboard', icon: 'podium' },
  { route: 'notifications', name: 'notifications', icon: 'notifications' },
  { route: 'profile', name: 'profile', icon: 'person' },
] as const;

export function TabNavigator() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useCurrentChallenge().data?.viewer.unreadNotificationCount ?? 0;
  const activeRoute = state.routes[state.index];

  function openTab(routeName: string) {
    // `useScrollToTop` listens for this event on the tab that is already open.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  const items = TABS.map(({ route, name, icon }) => {
    const label = t(`common.tabs.${name}`);
    const hasDot = name === 'notifications' && unreadCount > 0;
    return {
      key: route,
      label,
      accessibilityLabel: hasDot ? t('common.tabs.unread', { label, count: unreadCount }) : label,
      icon: `${icon}-outline` as const,
      activeIcon: icon,
      isActive: route === activeRoute?.name,
      hasDot,
      onPress: () => openTab(route),
    };
  });
  return <PillTabBar items={items} />;
}
