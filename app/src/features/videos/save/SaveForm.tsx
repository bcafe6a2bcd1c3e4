import { UNCATEGORIZED, videoDetailsSchema } from '@checkride/core/videos';
import { revalidateLogic, useForm, useStore as useFormState } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { useStore } from '#store/useStore.ts';
import { deleteVideo, saveVideo } from '#store/videos/editVideos.ts';
import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { Button } from '#ui/Button.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { fieldProps } from '#ui/fieldProps.ts';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { TextField } from '#ui/TextField.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useFormExit } from '#ui/useFormExit.ts';

import { CategoryField } from '../parts/CategoryField.tsx';
import { ClipPlayer } from '../parts/ClipPlayer.tsx';

interface Props {
  video: VideoRecord;
  /** The name of the category to start with. */
  category: string | undefined;
  /** Shown above the form. */
  children: ReactNode;
}

export function SaveForm({ video, category = UNCATEGORIZED.name, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const { files } = usePorts();
  const { confirm } = useDialogs();
  const toast = useToast();
  const [done, setDone] = useState(false);

  const form = useForm({
    defaultValues: { title: video.title, category },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: videoDetailsSchema },
    async onSubmit({ value }) {
      await saveVideo(store, video.id, value);
      toast.show({ message: `Saved in ${value.category.trim()}` });
      setDone(true);
    },
  });
  const save = useAction(() => form.handleSubmit(), 'The video could not be saved.');
  const discard = useAction(async () => {
    const sure = await confirm({
      title: 'Discard this recording?',
      message: 'It will be deleted from this device. This cannot be undone.',
      confirmLabel: 'Discard recording',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!sure) return;
    await deleteVideo(store, files, video.id);
    setDone(true);
  }, 'The recording could not be discarded.');

  const changed = useFormState(form.store, (state) => !state.isDefaultValue);
  useFormExit({ changed, done }, () => navigation.popTo('VideoLibrary'));

  const footer = (
    <Row wrap>
      <Button
        label="Discard"
        icon={Trash}
        variant="outlined"
        tone="danger"
        grow
        onPress={discard.run}
      />
      <Button label="Save" grow busy={save.pending} onPress={save.run} />
    </Row>
  );

  return (
    <Screen footer={footer}>
      {children}
      <ClipPlayer video={video} inline />
      <form.Field name="title">
        {(field) => (
          <TextField {...fieldProps(field)} label="Name" selectTextOnFocus returnKeyType="done" />
        )}
      </form.Field>
      <form.Field name="category">
        {(field) => <CategoryField {...fieldProps(field)} onSubmit={save.run} />}
      </form.Field>
    </Screen>
  );
}
