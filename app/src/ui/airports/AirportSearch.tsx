import { MAX_QUERY_LENGTH, type Airport } from '@checkride/core/airports';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Banner } from '../Banner.tsx';
import { IconButton } from '../IconButton.tsx';
import { ListGroup } from '../ListGroup.tsx';
import { Loaded } from '../Loaded.tsx';
import { TextField } from '../TextField.tsx';
import { AirportRow } from './AirportRow.tsx';
import { useAirports } from './useAirports.ts';

interface Props {
  onChoose: (airport: Airport) => void;
  label?: string;
  autoFocus?: boolean;
  /** The most results to list. */
  limit?: number;
  /** Shown in place of results while nothing is typed. */
  children?: ReactNode;
}

/** A search box and its results, for a column that scrolls. It empties once an airport is chosen. */
export function AirportSearch({
  onChoose,
  label = 'Find an airport',
  autoFocus,
  limit,
  children,
}: Props): ReactNode {
  const directory = useAirports();
  const [typed, setTyped] = useState('');
  // The first search builds the index. It runs behind the first frame, before the first keystroke.
  const query = useDeferredValue<string | null>(typed, null);
  const results = query === null ? [] : (directory.data?.search(query, limit) ?? []);

  function choose(airport: Airport): void {
    setTyped('');
    onChoose(airport);
  }

  function chooseIfCertain(): void {
    const [only, another] = directory.data?.search(typed, 2) ?? [];
    const airport = directory.data?.find(typed) ?? (another ? undefined : only);
    if (airport) choose(airport);
  }

  return (
    <>
      <TextField
        label={label}
        placeholder="Code, name or city"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={chooseIfCertain}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          typed !== '' && <IconButton icon={X} label="Clear search" onPress={() => setTyped('')} />
        }
      />
      {query?.trim() ? (
        <Loaded value={directory}>
          {({ placeOf }) =>
            results.length > 0 ? (
              <ListGroup>
                {results.map((airport) => (
                  <AirportRow
                    key={airport.code}
                    airport={airport}
                    detail={placeOf(airport)}
                    onPress={() => choose(airport)}
                  />
                ))}
              </ListGroup>
            ) : (
              <Banner
                tone="caution"
                title="Airport not found"
                message="Check the spelling, or try a code such as KPAO or S50."
              />
            )
          }
        </Loaded>
      ) : (
        children
      )}
    </>
  );
}
