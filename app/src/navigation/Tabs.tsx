import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';

import { ForumStack, StudyStack, ToolsStack, VideosStack, WeatherStack } from './stacks.ts';
import { TabBar } from './TabBar.tsx';
import { tabsLayout } from './tabsLayout.tsx';

export const Tabs = createBottomTabNavigator({
  layout: tabsLayout,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Study: { screen: StudyStack, linking: { path: 'study', initialRouteName: 'StudyMenu' } },
    Tools: { screen: ToolsStack, linking: { path: 'tools', initialRouteName: 'ToolsMenu' } },
    Weather: {
      screen: WeatherStack,
      linking: { path: 'weather', initialRouteName: 'WeatherSearch' },
    },
    Videos: { screen: VideosStack, linking: { path: 'videos', initialRouteName: 'VideoLibrary' } },
    Forum: { screen: ForumStack, linking: { path: 'forum', initialRouteName: 'ForumHome' } },
  },
});

// Features learn every route's name and parameters from here, without importing this layer.
declare module '#ui/useAppNavigation.ts' {
  interface RouteRegistry {
    routes: StaticParamList<typeof Tabs> &
      StaticParamList<typeof StudyStack> &
      StaticParamList<typeof ToolsStack> &
      StaticParamList<typeof WeatherStack> &
      StaticParamList<typeof VideosStack> &
      StaticParamList<typeof ForumStack>;
  }
}
