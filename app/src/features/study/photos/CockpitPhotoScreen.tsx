import { formatDate } from '@checkride/core/time';
import type { StaticScreenProps } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { useFileUri } from '#ports/useFileUri.ts';
import { usePorts } from '#ports/usePorts.ts';
import {
  type CockpitPhoto,
  cockpitPhotosSetting,
  removeCockpitPhoto,
} from '#store/photos/cockpitPhotos.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { EmptyState } from '#ui/EmptyState.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { SharpImage } from '#ui/zoom/SharpImage.tsx';
import { ZoomView } from '#ui/zoom/ZoomView.tsx';

export function CockpitPhotoScreen({ route }: StaticScreenProps<{ photoId: string }>): ReactNode {
  const navigation = useAppNavigation();
  const photos = useSetting(cockpitPhotosSetting);
  return (
    <Screen layout="bleed">
      <Loaded value={photos}>
        {(all) => {
          const photo = all.find(({ id }) => id === route.params.photoId);
          return photo ? (
            <PhotoViewer photo={photo} />
          ) : (
            <EmptyState
              icon={ImageOff}
              title="Photo not found"
              message="It was removed, or it is on another device."
            >
              <Button label="My cockpit photos" onPress={() => navigation.popTo('CockpitPhotos')} />
            </EmptyState>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function PhotoViewer({ photo }: { photo: CockpitPhoto }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const { files } = usePorts();
  const { confirm } = useDialogs();
  const uri = useFileUri(photo.path);
  const [damaged, setDamaged] = useState(false);

  const { run: remove } = useAction(async () => {
    const sure = await confirm({
      title: 'Remove this photo?',
      message: 'The app’s copy is deleted from this device.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!sure) return;
    await removeCockpitPhoto(store, files, photo);
    navigation.popTo('CockpitPhotos');
  }, 'The photo could not be removed.');

  const { run: share } = useAction(
    () => files.share(photo.path, 'Cockpit photo'),
    'The photo could not be shared.',
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Row gap="none">
          <IconButton icon={Share} label="Share photo" onPress={share} />
          <IconButton icon={Trash} label="Remove photo" tone="danger" onPress={remove} />
        </Row>
      ),
    });
  }, [navigation, share, remove]);

  if (damaged || uri.status === 'error') {
    return (
      <EmptyState
        icon={ImageOff}
        title="This photo can’t be shown"
        message="Its file is missing or damaged. Remove it, and add it again."
      />
    );
  }
  return (
    <ZoomView
      label={`Cockpit photo, added ${formatDate(photo.addedAt)}`}
      bounds={{ x: 0, y: 0, width: photo.width, height: photo.height }}
    >
      {() => uri.data && <SharpImage source={uri.data} onError={() => setDamaged(true)} />}
    </ZoomView>
  );
}
