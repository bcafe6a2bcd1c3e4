import { runwayEnds, type Airport } from '@checkride/core/airports';
import { magneticVariation } from '@checkride/core/geo';
import { DAY } from '@checkride/core/time';
import { fillFromAirport, fillFromRunway, type RunwayDraft } from '@checkride/core/trip';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { useNow } from '#ports/useNow.ts';
import { usePorts } from '#ports/usePorts.ts';
import { BLANK_RUNWAY } from '#store/trip/tripSetting.ts';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';

import { AirportSheet } from '../AirportSheet.tsx';

interface Props {
  airport: Airport | undefined;
  draft: RunwayDraft;
  onFill: (changes: Partial<RunwayDraft>) => void;
}

/** Fills in the runway's fields from the airport list. */
export function RunwayPicker({ airport, draft, onFill }: Props): ReactNode {
  const { locale } = usePorts().system;
  const today = useNow(DAY);
  const [searching, setSearching] = useState(false);
  const ends = airport ? runwayEnds(airport, magneticVariation(airport, today)) : [];

  function choose(chosen: Airport): void {
    if (chosen === airport) return;
    // The old airport's runway and METAR go with it. Weather that was typed in stays.
    const cleared = draft.metar ? BLANK_RUNWAY : { runwayIdent: null, heading: '', lengthFt: '' };
    onFill({ ...cleared, flapsUp: draft.flapsUp, ...fillFromAirport(chosen, locale) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={airport?.code ?? 'Choose an airport'}
          detail={airport?.name ?? 'Or type its figures below'}
          onPress={() => setSearching(true)}
        />
      </ListGroup>
      {ends.length > 0 && (
        <ChoiceGroup
          label="Runway"
          choices={ends.map((end) => ({ value: end, label: `Runway ${end.ident}` }))}
          value={ends.find(({ ident }) => ident === draft.runwayIdent)}
          onChange={(end) => onFill(fillFromRunway(end, locale))}
        />
      )}
      {searching && (
        <AirportSheet
          title="Choose an airport"
          onChoose={choose}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
