import type { AirportDirectory } from '@checkride/core/airports';
import { addStops } from '@checkride/core/route';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button } from '#ui/Button.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { TextField } from '#ui/TextField.tsx';
import { AirportSheet } from '../AirportSheet.tsx';

interface Props {
  airports: AirportDirectory;
  codes: readonly string[];
  onChange: (codes: string[]) => void;
}

export function AddStops({ airports, codes, onChange }: Props): ReactNode {
  const [line, setLine] = useState('');
  const [error, setError] = useState<string>();
  const [searching, setSearching] = useState(false);

  function add(text: string): boolean {
    const added = addStops(codes, text, (typed) => airports.find(typed)?.code);
    setError(added.ok ? undefined : added.message);
    if (added.ok) onChange(added.codes);
    return added.ok;
  }

  function addTyped(): void {
    if (add(line)) setLine('');
  }

  return (
    <>
      <TextField
        label="Airport codes"
        placeholder={codes.length === 0 ? 'KPAO KSQL' : 'Next stop'}
        value={line}
        onChangeText={(text) => {
          setLine(text);
          setError(undefined);
        }}
        onSubmitEditing={addTyped}
        error={error}
        mono
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <>
            <Button label="Add" onPress={addTyped} />
            <IconButton
              icon={Search}
              label="Search for an airport"
              outlined
              onPress={() => setSearching(true)}
            />
          </>
        }
      />
      {searching && (
        <AirportSheet
          title="Add an airport"
          onChoose={({ code }) => add(code)}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
