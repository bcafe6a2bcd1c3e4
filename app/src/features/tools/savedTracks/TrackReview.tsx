import { formatElapsed, formatZulu } from '@checkride/core/time';
import {
  trackFile,
  trackNameSchema,
  type TrackFormat,
  type TrackPoint,
} from '@checkride/core/track';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { usePorts } from '#ports/usePorts.ts';
import { deleteTrack, updateTrack } from '#store/tracks/tracks.ts';
import type { TrackRecord } from '#store/tracks/trackSchema.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { NameSheet } from '#ui/dialogs/NameSheet.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useNumberFormat } from '../useNumberFormat.ts';
import { TimeGraph } from './TimeGraph.tsx';
import { TrackPlot } from './TrackPlot.tsx';

const FORMATS: TrackFormat[] = ['gpx', 'kml'];

interface Props {
  track: TrackRecord;
  points: TrackPoint[];
}

export function TrackReview({ track, points }: Props): ReactNode {
  const { id, name, startedAt, endedAt, distanceNm } = track;
  const store = useStore();
  const { documents } = usePorts();
  const { confirm } = useDialogs();
  const navigation = useAppNavigation();
  const format = useNumberFormat();
  const [renaming, setRenaming] = useState(false);

  const share = useAction((type: TrackFormat) => {
    const { text, ...file } = trackFile({ name, startedAt, points }, type);
    return documents.save(file, [text]);
  }, 'The track could not be shared.');

  const remove = useAction(async () => {
    const confirmed = await confirm({
      title: 'Delete this track?',
      message: `“${name}” will be gone for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    navigation.goBack();
    await deleteTrack(store, id);
  }, 'The track could not be deleted.');

  const footer = (
    <Row>
      {FORMATS.map((type) => (
        <Button
          key={type}
          label={type.toUpperCase()}
          aria-label={`Share as ${type.toUpperCase()}`}
          icon={Share}
          variant="outlined"
          grow
          onPress={() => share.run(type)}
        />
      ))}
    </Row>
  );

  return (
    <Screen footer={footer}>
      <Stack gap="none">
        <Row gap="none">
          <Text role="heading" aria-level={2} variant="question" maxFontSizeMultiplier={1.4} grow>
            {name}
          </Text>
          <IconButton icon={Pencil} label="Rename track" onPress={() => setRenaming(true)} />
          <IconButton icon={Trash} label="Delete track" tone="muted" onPress={remove.run} />
        </Row>
        <Text strong>
          {format.distance(distanceNm)} in {formatElapsed((endedAt ?? startedAt) - startedAt)}
        </Text>
        <Text variant="small" tone="muted">
          Started {formatZulu(startedAt, 'MMM D, YYYY, HH:mm')}
        </Text>
      </Stack>
      <TrackPlot points={points} />
      <TimeGraph title="GPS altitude" unit="ft" field="altFt" points={points} />
      <TimeGraph title="Ground speed" unit="kt" field="gsKt" points={points} />
      {renaming && (
        <NameSheet
          title="Rename track"
          label="Track name"
          initialName={name}
          schema={trackNameSchema}
          onSave={(next) => updateTrack(store, id, { name: next })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
