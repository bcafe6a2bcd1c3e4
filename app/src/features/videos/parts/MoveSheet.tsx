import { videoDetailsSchema } from '@checkride/core/videos';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { moveVideo } from '#store/videos/editVideos.ts';
import { watchCategories } from '#store/videos/videoCategories.ts';
import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { Button } from '#ui/Button.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { fieldProps } from '#ui/fieldProps.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';

import { CategoryField } from './CategoryField.tsx';

interface Props {
  video: VideoRecord;
  onClose: () => void;
}

export function MoveSheet({ video, onClose }: Props): ReactNode {
  const store = useStore();
  const toast = useToast();
  const current = useLiveQuery(watchCategories).data?.find(({ id }) => id === video.categoryId);
  const form = useForm({
    defaultValues: { category: current?.name ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: videoDetailsSchema.pick({ category: true }) },
    async onSubmit({ value }) {
      await moveVideo(store, video.id, value.category);
      toast.show({ message: `Moved to ${value.category.trim()}` });
      onClose();
    },
  });
  const move = useAction(() => form.handleSubmit(), 'The video could not be moved.');

  return (
    <Sheet title="Move video" onClose={onClose} persistent>
      <form.Field name="category">
        {(field) => <CategoryField {...fieldProps(field)} onSubmit={move.run} />}
      </form.Field>
      <Button label="Move" busy={move.pending} onPress={move.run} />
    </Sheet>
  );
}
