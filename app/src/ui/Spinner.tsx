import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from './theme/tokens.ts';
import { useTheme } from './theme/useTheme.ts';

export function Spinner(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors.action} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
