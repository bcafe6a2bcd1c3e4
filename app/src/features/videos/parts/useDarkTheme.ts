import { themes, type Theme } from '#ui/theme/themes.ts';
import { useTheme } from '#ui/theme/useTheme.ts';

/** Video is framed in the dark even by day. */
export function useDarkTheme(): Theme {
  const theme = useTheme();
  return theme.name === 'light' ? themes.dark : theme;
}
