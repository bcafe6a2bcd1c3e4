import type { Worksheet } from '@checkride/core/worksheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { UnsavedBanner } from '#ui/UnsavedBanner.tsx';

import { NextPartButton } from './NextPartButton.tsx';
import { WorksheetView } from './WorksheetView.tsx';

interface Props {
  /** Missing while any field is wrong. */
  sheet: Worksheet | undefined;
  chart?: ReactNode;
  onInvalid: () => void;
  retrySave: (() => void) | null;
  /** The form. */
  children: ReactNode;
}

/** A screen that turns between a form and its result. It opens on the result if there is one. */
export function Calculator({ sheet, chart, onInvalid, retrySave, children }: Props): ReactNode {
  const [editing, setEditing] = useState(sheet === undefined);
  const result = editing ? undefined : sheet;

  return (
    <Screen
      // Each side starts at its top.
      key={result ? 'result' : 'form'}
      footer={
        <>
          {retrySave && <UnsavedBanner onRetry={retrySave} />}
          {result ? (
            <Row wrap>
              <Button
                label="Change the figures"
                icon={Pencil}
                variant="outlined"
                grow
                onPress={() => setEditing(true)}
              />
              <NextPartButton />
            </Row>
          ) : (
            <Button label="Work it out" onPress={sheet ? () => setEditing(false) : onInvalid} />
          )}
        </>
      }
    >
      {result ? <WorksheetView sheet={result} chart={chart} /> : <Stack gap="xl">{children}</Stack>}
    </Screen>
  );
}
