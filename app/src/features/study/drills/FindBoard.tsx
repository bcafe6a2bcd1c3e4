import {
  boxAround,
  boxesOf,
  centreOf,
  enclosing,
  type FindQuestion,
  type Point,
  type Region,
  regionMeant,
} from '@checkride/core/drills';
import Check from 'lucide-react-native/icons/circle-check';
import Cross from 'lucide-react-native/icons/circle-x';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { panel, panelPictures } from '#catalog/panel.ts';
import { Button } from '#ui/Button.tsx';
import { Row } from '#ui/Stack.tsx';

import type { Marker } from '../panel/Outline.tsx';
import { DrillLayout } from './DrillLayout.tsx';
import { KeyGrid } from './KeyGrid.tsx';
import { PanelWindow } from './PanelWindow.tsx';
import type { PromptProps } from './Prompt.tsx';

/** In panel units. On a phone it makes a circuit breaker a thumb wide. */
const MAGNIFIER = { width: 96, height: 56 };
const FIRST_AIM = boxAround(centreOf(panel.bounds), MAGNIFIER);

interface Props {
  question: FindQuestion;
  progress: string;
  onNext: (found: boolean) => void;
}

/** A touch on the whole panel aims the close-up, and a touch in the close-up answers. */
export function FindBoard({ question: { target, choices }, progress, onNext }: Props): ReactNode {
  const [aim, setAim] = useState(FIRST_AIM);
  const [answer, setAnswer] = useState<Region | 'gave-up'>();
  const [inWords, setInWords] = useState(false);
  const found = answer === target;
  const wrong = found || answer === 'gave-up' ? undefined : answer;

  function reveal(given: Region | 'gave-up'): void {
    setAnswer(given);
    setAim(enclosing([target.box, boxAround(centreOf(target.box), MAGNIFIER)]));
  }

  function answerAt(point: Point): void {
    const touched = regionMeant(panel, target, point);
    if (answer || !touched) setAim(boxAround(point, MAGNIFIER));
    else if (touched === target) setAnswer(touched);
    else reveal(touched);
  }

  function next(): void {
    setAnswer(undefined);
    onNext(found);
  }

  const verdict: Marker[] = [
    ...(wrong ? boxesOf(wrong) : []).map((box): Marker => ({ box, tone: 'danger', dashed: true })),
    ...(answer ? boxesOf(target) : []).map((box): Marker => ({ box, tone: 'success' })),
  ];

  const miss = wrong ? `No. You chose: ${wrong.name}` : 'Counted as an error';
  const prompt: PromptProps = answer
    ? {
        tone: found ? 'success' : 'danger',
        icon: found ? Check : Cross,
        lead: found ? 'Right' : miss,
        message: target.name,
        detail: target.place,
      }
    : {
        tone: 'action',
        icon: Crosshair,
        lead: `Find ${progress}`,
        message: target.name,
        detail: 'Touch the panel to aim, then the control in the close-up.',
      };

  const windows = (
    <>
      <PanelWindow
        kind="overview"
        label="The panel, without labels"
        picture={panelPictures.unlabelled}
        subject={panel.bounds}
        markers={answer ? verdict : [{ box: aim, tone: 'action' }]}
        onTouch={(point) => setAim(boxAround(point, MAGNIFIER))}
        style={styles.overview}
      />
      <PanelWindow
        kind="closeUp"
        label="Close-up"
        picture={panelPictures.unlabelled}
        subject={aim}
        markers={verdict}
        onTouch={answerAt}
        style={styles.closeUp}
      />
    </>
  );

  const dock = answer ? (
    <Button label="Next" onPress={next} />
  ) : (
    <>
      {inWords && (
        <KeyGrid
          label="Places"
          keys={choices.map((region) => ({ label: region.place, onPress: () => reveal(region) }))}
        />
      )}
      <Row spread wrap gap="none">
        <Button
          label={inWords ? 'Hide the words' : 'Answer in words'}
          variant="plain"
          onPress={() => setInWords(!inWords)}
        />
        <Button label="Show me" variant="plain" onPress={() => reveal('gave-up')} />
      </Row>
    </>
  );

  return <DrillLayout prompt={prompt} panel={windows} dock={dock} />;
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, flexBasis: 110 },
  closeUp: { flexGrow: 2, flexBasis: 124 },
});
