import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { forumLayout } from './forumLayout.tsx';
import { cardScreens } from './screens/cardScreens.ts';
import { cockpitScreens } from './screens/cockpitScreens.ts';
import { forumScreens } from './screens/forumScreens.ts';
import { mockOralScreens } from './screens/mockOralScreens.ts';
import { planScreens } from './screens/planScreens.ts';
import { settingsScreens } from './screens/settingsScreens.ts';
import { toolScreens } from './screens/toolScreens.ts';
import { transferScreens } from './screens/transferScreens.ts';
import { tripScreens } from './screens/tripScreens.ts';
import { videoScreens } from './screens/videoScreens.ts';
import { weatherScreens } from './screens/weatherScreens.ts';
import { stackDefaults } from './stackDefaults.tsx';

export const StudyStack = createNativeStackNavigator({
  ...stackDefaults,
  initialRouteName: 'StudyMenu',
  screens: {
    ...cardScreens,
    ...cockpitScreens,
    ...planScreens,
    ...mockOralScreens,
    ...settingsScreens,
    ...transferScreens,
  },
});

export const ToolsStack = createNativeStackNavigator({
  ...stackDefaults,
  initialRouteName: 'ToolsMenu',
  screens: { ...toolScreens, ...tripScreens },
});

export const WeatherStack = createNativeStackNavigator({
  ...stackDefaults,
  initialRouteName: 'WeatherSearch',
  screens: weatherScreens,
});

export const VideosStack = createNativeStackNavigator({
  ...stackDefaults,
  initialRouteName: 'VideoLibrary',
  screens: videoScreens,
});

export const ForumStack = createNativeStackNavigator({
  ...stackDefaults,
  initialRouteName: 'ForumHome',
  layout: forumLayout,
  screens: forumScreens,
});
