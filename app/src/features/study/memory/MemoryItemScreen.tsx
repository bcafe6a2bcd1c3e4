import { layOutChecklist } from '@checkride/core/drills';
import type { StaticScreenProps } from '@react-navigation/native';
import Picture from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Speech from 'lucide-react-native/icons/speech';
import Letters from 'lucide-react-native/icons/type';
import { type ReactNode, useState } from 'react';

import { findProcedure } from '#catalog/procedures.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { ViewerScreen } from '#ui/zoom/ViewerScreen.tsx';
import { ZoomView } from '#ui/zoom/ZoomView.tsx';

import { ChecklistPicture } from './ChecklistPicture.tsx';
import { ChecklistText } from './ChecklistText.tsx';
import { ProcedureNotFound } from './ProcedureNotFound.tsx';

export function MemoryItemScreen({ route }: StaticScreenProps<{ procedureId: string }>): ReactNode {
  const navigation = useAppNavigation();
  const [asText, setAsText] = useState(false);
  const procedure = findProcedure(route.params.procedureId);
  if (!procedure) return <ProcedureNotFound />;

  const checklist = layOutChecklist(procedure);
  const drill = { procedureId: procedure.id, scope: 'memory' };
  return (
    <ViewerScreen
      layout={asText ? 'scroll' : 'bleed'}
      actions={[
        {
          label: asText ? 'Image' : 'Text',
          icon: asText ? Picture : Letters,
          onPress: () => setAsText(!asText),
        },
        { label: 'Recite', icon: Speech, onPress: () => navigation.navigate('Recite', drill) },
        { label: 'Fly it', icon: Play, onPress: () => navigation.navigate('FlyEmergency', drill) },
      ]}
    >
      {asText ? (
        <ChecklistText procedure={procedure} />
      ) : (
        <ZoomView
          kind="page"
          label={`${procedure.title} checklist. The Text button gives its steps as text.`}
          bounds={checklist.bounds}
        >
          {(state) => <ChecklistPicture checklist={checklist} {...state} />}
        </ZoomView>
      )}
    </ViewerScreen>
  );
}
