import { readFuelDensity } from '@checkride/core/converter';
import { AVGAS_LB_PER_GALLON } from '@checkride/core/units';
import type { ReactNode } from 'react';
import { usePorts } from '#ports/usePorts.ts';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { NumberField } from '#ui/NumberField.tsx';
import { Section } from '#ui/Section.tsx';
import { useNumberFormat } from '../useNumberFormat.ts';

export interface Fuel {
  type: 'avgas' | 'custom';
  /** As typed, and kept while avgas is chosen. */
  density: string;
}

interface Props {
  fuel: Fuel;
  onChange: (fuel: Fuel) => void;
}

export function FuelChoice({ fuel, onChange }: Props): ReactNode {
  const format = useNumberFormat();
  const reading = readFuelDensity(fuel.density, usePorts().system.locale);
  return (
    <Section title="Fuel type">
      <ChoiceGroup<Fuel['type']>
        label="Fuel type"
        choices={[
          { value: 'avgas', label: `Avgas, ${format.plain(AVGAS_LB_PER_GALLON, 1)} lb/gal` },
          { value: 'custom', label: 'Custom' },
        ]}
        value={fuel.type}
        onChange={(type) => onChange({ ...fuel, type })}
      />
      {fuel.type === 'custom' && (
        <NumberField
          label="Density (lb per US gallon)"
          value={fuel.density}
          onChangeText={(density) => onChange({ ...fuel, density })}
          error={reading.kind === 'invalid' ? reading.message : undefined}
        />
      )}
    </Section>
  );
}
