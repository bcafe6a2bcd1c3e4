import { countMemorySteps, type Procedure } from '@checkride/core/drills';
import type { ReactNode } from 'react';

import { procedures } from '#catalog/procedures.ts';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';

interface Props {
  onChoose: (procedure: Procedure) => void;
}

export function ProcedureList({ onChoose }: Props): ReactNode {
  return (
    <ListGroup>
      {procedures.map((procedure) => {
        const count = countMemorySteps(procedure);
        return (
          <ListRow
            key={procedure.id}
            title={procedure.title}
            detail={`${count} memory ${count === 1 ? 'step' : 'steps'}`}
            onPress={() => onChoose(procedure)}
          />
        );
      })}
    </ListGroup>
  );
}
