import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Video from 'lucide-react-native/icons/video';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type Glyph } from '#ui/Icon.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { column, radius, space, touch } from '#ui/theme/tokens.ts';
import { Touchable } from '#ui/Touchable.tsx';

const ICONS: Record<string, Glyph> = {
  Study: GraduationCap,
  Tools: Wrench,
  Weather: CloudSun,
  Videos: Video,
  Forum: MessagesSquare,
};

/** These need the whole screen, and a stray tap on a tab would spoil a recording or a timed drill. */
const FULL_SCREEN_ROUTES = new Set<string | undefined>([
  'VideoRecorder',
  'VideoPlayer',
  'FlyEmergency',
  'FindControl',
]);

/** Below this height, as on a phone held sideways, labels go beside their icons. */
const SHORT_SCREEN = 480;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const tab = state.routes[state.index];
  if (tab && FULL_SCREEN_ROUTES.has(getFocusedRouteNameFromRoute(tab))) return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          const tone = selected ? 'action' : 'muted';
          const icon = ICONS[route.name];
          const open = (): void => {
            // The stack listens for this, and goes back to its first screen on a second press.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={[styles.tab, short && styles.shortTab]}
            >
              <View style={[styles.pill, selected && styles.selectedPill]}>
                {icon && <Icon icon={icon} tone={tone} />}
              </View>
              <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: touch.answer,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  shortTab: { flexDirection: 'row', minHeight: touch.minimum, gap: space.xs },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.tint },
}));
