import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Tappable, Txt } from '@/components/ui';
import { spacing, themedStyles, useIsTight } from '@/theme';

import { noteShownTab } from './goToToday';
import { TabScene } from './TabScene';

const TABS = [
  { route: 'index', name: 'today', icon: 'sunny' },
  { route: 'calendar', name: 'calendar', icon: 'calendar' },
  { route: 'recovery', name: 'recovery', icon: 'pulse' },
  { route: 'plans', name: 'plans', icon: 'clipboard' },
  { route: 'settings', name: 'settings', icon: 'person' },
] as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  active: boolean;
}

function Tab({ tab: { route, name, icon }, active, navigation }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = active ? 'coral' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      onPress={() => navigation.navigate(route)}
      style={styles.tab}
    >
      <Icon icon={active ? icon : `${icon}-outline`} size={23} ink={ink} />
      <Txt as="label" ink={ink} numberOfLines={1} maxFontSizeMultiplier={useIsTight() ? 1 : 1.1}>
        {t(`common.tabs.${name}`)}
      </Txt>
    </Tappable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const shown = state.routes[state.index]?.name;
  useEffect(() => noteShownTab(shown), [shown]);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <Tab key={tab.route} tab={tab} active={tab.route === shown} navigation={navigation} />
      ))}
    </View>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(bar) => <TabBar {...bar} />}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
