import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton.tsx';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { makeStyles } from '../theme/makeStyles.ts';
import { radius, space } from '../theme/tokens.ts';
import { ToastHost } from '../toast/ToastHost.tsx';
import { useSheetFocus } from './useSheetFocus.ts';

const MAX_WIDTH = 520;

interface Props {
  title: string;
  onClose: () => void;
  /** Holds typed text, which a stray tap outside must not throw away. */
  persistent?: boolean;
  /** On iOS, giving this takes the sheet away, and it is called once the sheet has gone. */
  onGone?: () => void;
  children: ReactNode;
}

/**
 * A modal panel, shown while mounted: at the foot of a phone, in the middle of a wider screen.
 * iOS shows one modal at a time, so close a sheet before opening another or a dialog.
 */
export function Sheet({ title, onClose, persistent, onGone, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > MAX_WIDTH;
  useSheetFocus();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      visible={!onGone}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => !persistent}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, wide && styles.wideFrame, { paddingTop: insets.top + space.lg }]}
      >
        <View style={[styles.sheet, wide ? styles.wideSheet : { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="question" maxFontSizeMultiplier={1.4} grow>
              {title}
            </Text>
            <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  wideSheet: { borderRadius: radius.sheet, marginBottom: space.lg },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
}));
