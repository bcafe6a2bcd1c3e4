import { formatBytes, videoDetailsSchema } from '@checkride/core/videos';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { useStore } from '#store/useStore.ts';
import { deleteVideo, renameVideo } from '#store/videos/editVideos.ts';
import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { NameSheet } from '#ui/dialogs/NameSheet.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';

import { MoveSheet } from './MoveSheet.tsx';

interface VideoMenu {
  open: (video: VideoRecord) => void;
  /** Render this: it holds the rename or move sheet while one is open. */
  sheet: ReactNode;
}

export function useVideoMenu(onDeleted?: () => void): VideoMenu {
  const store = useStore();
  const { files } = usePorts();
  const { confirm, showMenu } = useDialogs();
  const toast = useToast();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const close = (): void => setSheet(null);

  const rename = ({ id, title }: VideoRecord): void =>
    setSheet(
      <NameSheet
        title="Rename video"
        label="Name"
        initialName={title}
        schema={videoDetailsSchema.shape.title}
        onSave={(name) => renameVideo(store, id, name)}
        onClose={close}
      />,
    );

  const move = (video: VideoRecord): void => setSheet(<MoveSheet video={video} onClose={close} />);

  const share = useAction(
    ({ path, title }: VideoRecord) => files.share(path, title),
    'The video could not be shared.',
  );

  const remove = useAction(async ({ id, title, sizeBytes }: VideoRecord) => {
    const sure = await confirm({
      title: `Delete “${title}”?`,
      message: `This frees ${formatBytes(sizeBytes)} and cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await deleteVideo(store, files, id);
    toast.show({ message: 'Video deleted' });
    onDeleted?.();
  }, 'The video could not be deleted.');

  return {
    sheet,
    open: (video) =>
      showMenu(video.title, [
        { label: 'Rename', icon: Pencil, onPress: () => rename(video) },
        { label: 'Move to category', icon: FolderInput, onPress: () => move(video) },
        { label: 'Share', icon: Share, onPress: () => share.run(video) },
        { label: 'Delete video', icon: Trash, destructive: true, onPress: () => remove.run(video) },
      ]),
  };
}
