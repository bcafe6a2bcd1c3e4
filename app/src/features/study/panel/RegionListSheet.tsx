import type { Region } from '@checkride/core/drills';
import type { ReactNode } from 'react';

import { panel } from '#catalog/panel.ts';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Section } from '#ui/Section.tsx';

interface Props {
  onChoose: (region: Region) => void;
  onClose: () => void;
}

export function RegionListSheet({ onChoose, onClose }: Props): ReactNode {
  return (
    <Sheet title="Controls" onClose={onClose}>
      {panel.groups.map(({ name, regions }) => (
        <Section key={name} title={name}>
          <ListGroup>
            {regions.map((region) => (
              <ListRow
                key={region.id}
                title={region.name}
                detail={region.place}
                onPress={() => onChoose(region)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Sheet>
  );
}
