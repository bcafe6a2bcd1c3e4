import {
  boxOfControl,
  type CloseUp,
  type Control,
  controlAt,
  type Point,
  type Positions,
  workingArea,
} from '@checkride/core/drills';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cockpit, panel, panelPictures } from '#catalog/panel.ts';

import type { Marker } from '../panel/Outline.tsx';
import { MovingParts } from './MovingParts.tsx';
import { PanelWindow } from './PanelWindow.tsx';

const WORKING_AREA = workingArea(cockpit, panel);

interface Props {
  positions: Positions;
  held: Control | undefined;
  closeUp: CloseUp | undefined;
  onReach: (control: Control) => void;
}

/**
 * The whole panel, so that the hand learns where things are, over a close-up of where it last
 * reached, in which even neighbouring switches are a thumb wide.
 */
export function LivePanel({ positions, held, closeUp, onReach }: Props): ReactNode {
  const heldBox = held && boxOfControl(panel, held);
  const markers: Marker[] = heldBox ? [{ box: heldBox, tone: 'action' }] : [];
  const both = {
    picture: panelPictures.fixed,
    markers,
    overlay: (unit: number) => <MovingParts positions={positions} unit={unit} />,
    onTouch: (point: Point) => {
      const control = controlAt(cockpit, panel, point);
      if (control) onReach(control);
    },
  };
  return (
    <>
      <PanelWindow
        {...both}
        kind="overview"
        label="The panel"
        subject={WORKING_AREA}
        style={styles.overview}
      />
      {closeUp && (
        <PanelWindow
          {...both}
          kind="closeUp"
          label={`Close-up: ${closeUp.name}`}
          subject={closeUp.box}
          style={styles.closeUp}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 4, flexBasis: 110 },
  closeUp: { flexGrow: 1, flexBasis: 124 },
});
