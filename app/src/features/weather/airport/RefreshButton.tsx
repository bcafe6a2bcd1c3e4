import { IconButton } from '#ui/IconButton.tsx';
import { touch } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

interface Props {
  pending: boolean;
  onPress: () => void;
}

export function RefreshButton({ pending, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return pending ? (
    <ActivityIndicator aria-label="Refreshing" color={colors.action} style={styles.spinner} />
  ) : (
    <IconButton icon={RefreshCw} label="Refresh weather" onPress={onPress} />
  );
}

const styles = StyleSheet.create({ spinner: { width: touch.minimum, height: touch.minimum } });
