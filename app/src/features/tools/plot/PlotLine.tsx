import { linePath, type Point } from '@checkride/core/plot';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '#ui/theme/useTheme.ts';

interface Props {
  /** Each run is joined up, and the pen lifts between runs. */
  runs: readonly (readonly Point[])[];
  /** Marks a stretch that was not measured. */
  dashed?: boolean;
}

export function PlotLine({ runs, dashed }: Props): ReactNode {
  const { colors } = useTheme();
  if (runs.length === 0) return null;
  return (
    <Path
      d={runs.map(linePath).join('')}
      fill="none"
      stroke={dashed ? colors.caution : colors.action}
      strokeWidth={2}
      strokeDasharray={dashed ? [3, 6] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
