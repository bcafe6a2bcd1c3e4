import type { Airport } from '@checkride/core/airports';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AirportSearch } from '#ui/airports/AirportSearch.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { Stack } from '#ui/Stack.tsx';

interface Props {
  title: string;
  onChoose: (airport: Airport) => void;
  onClose: () => void;
}

export function AirportSheet({ title, onChoose, onClose }: Props): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Sheet title={title} onClose={onClose}>
      {/* A steady height, so that the box does not move as results come and go. */}
      <Stack style={{ minHeight: 0.8 * height }}>
        <AirportSearch
          autoFocus
          onChoose={(airport) => {
            onClose();
            onChoose(airport);
          }}
        />
      </Stack>
    </Sheet>
  );
}
