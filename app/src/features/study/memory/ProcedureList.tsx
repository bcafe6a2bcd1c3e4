import { countMemorySteps, type Procedure } from '@checkride/core/drills';
import { countOf } from '@checkride/core/numbers';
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
      {procedures.map((procedure) => (
        <ListRow
          key={procedure.id}
          title={procedure.title}
          detail={countOf(countMemorySteps(procedure), 'memory step')}
          onPress={() => onChoose(procedure)}
        />
      ))}
    </ListGroup>
  );
}
