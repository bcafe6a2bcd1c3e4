import { useHeaderHeight } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { makeStyles } from './theme/makeStyles.ts';
import { column, space } from './theme/tokens.ts';
import { ToastHost } from './toast/ToastHost.tsx';
import { useScreenFocus } from './useScreenFocus.ts';

interface Props {
  /**
   * - `scroll`: a padded column that scrolls
   * - `fill`: a padded column as tall as the screen
   * - `list`: a bare column for a `List`, which pads and scrolls itself
   * - `bleed`: edge to edge, for pictures and video
   */
  layout?: 'scroll' | 'fill' | 'list' | 'bleed';
  /** The main actions, held in the thumb's reach and above the keyboard. */
  footer?: ReactNode;
  scrollProps?: ComponentProps<typeof ScrollView>;
  children: ReactNode;
}

export function Screen({ layout = 'scroll', footer, scrollProps, children }: Props): ReactNode {
  const styles = useStyles();
  const headerHeight = useHeaderHeight();
  const focused = useIsFocused();
  const main = useScreenFocus();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.bleed}
    >
      <SafeAreaView
        ref={main}
        role="main"
        tabIndex={-1}
        edges={['left', 'right']}
        style={styles.bleed}
      >
        <View style={styles.bleed}>
          {layout === 'scroll' ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scroll}
              {...scrollProps}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles[layout]}>{children}</View>
          )}
          {focused && <ToastHost />}
        </View>
        {footer ? (
          <ScrollView
            style={styles.footerBar}
            contentContainerStyle={styles.footer}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {footer}
          </ScrollView>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  scroll: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg },
  fill: { ...column, flex: 1, gap: space.md, padding: space.lg },
  list: { ...column, flex: 1 },
  bleed: { flex: 1 },
  // With large text, a footer that holds a message can be taller than the screen.
  footerBar: { flexGrow: 0, borderTopWidth: 1, borderColor: colors.hairline },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
