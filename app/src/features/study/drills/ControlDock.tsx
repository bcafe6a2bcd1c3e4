import {
  type Control,
  controlsIn,
  describeMove,
  type Move,
  type Positions,
} from '@checkride/core/drills';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cockpit } from '#catalog/panel.ts';
import { Button } from '#ui/Button.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';

import { KeyGrid } from './KeyGrid.tsx';

interface Props {
  held: Control | undefined;
  positions: Positions;
  /** The right move, once it has been shown. */
  shown: Move | undefined;
  onReach: (control: Control | undefined) => void;
  onMove: (move: Move | null) => void;
}

/** The positions of the control in hand, or else the tray of things that are not on the panel. */
export function ControlDock({ held, positions, shown, onReach, onMove }: Props): ReactNode {
  const [listing, setListing] = useState(false);

  if (held) {
    const control = held.dependsOn;
    const position = control && positions[control];
    return (
      <View>
        <Row spread wrap gap="none">
          <Text role="heading" aria-level={2} strong style={styles.name}>
            {held.name}
            {control && position ? ` (${describeMove(cockpit, { control, position })})` : null}
          </Text>
          <Button label="Let go" variant="plain" onPress={() => onReach(undefined)} />
        </Row>
        <KeyGrid
          label={`${held.name} positions`}
          keys={held.positions.map(({ id, label }) => ({
            label,
            marked: shown?.control === held.id && shown.position === id,
            onPress: () => onMove({ control: held.id, position: id }),
          }))}
        />
      </View>
    );
  }

  const keysFor = (place: 'tray' | 'panel') =>
    controlsIn(cockpit, place).map((control) => ({
      label: control.name,
      onPress: () => onReach(control),
    }));
  return (
    <View>
      <Row spread wrap gap="none">
        <Button
          label={listing ? 'Hide panel list' : 'List the panel'}
          variant="plain"
          onPress={() => setListing(!listing)}
        />
        <Button label="Show me" variant="plain" onPress={() => onMove(null)} />
      </Row>
      <KeyGrid label="Tray" keys={[...(listing ? keysFor('panel') : []), ...keysFor('tray')]} />
    </View>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1, paddingLeft: space.lg } });
