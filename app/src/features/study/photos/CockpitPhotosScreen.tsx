import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';

import type { PhotoSource } from '#ports/PhotoPicker.ts';
import { usePorts } from '#ports/usePorts.ts';
import { addCockpitPhoto, cockpitPhotosSetting } from '#store/photos/cockpitPhotos.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { useStore } from '#store/useStore.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { PermissionExplainer } from '#ui/PermissionExplainer.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAction } from '#ui/useAction.ts';

import { PhotoCard } from './PhotoCard.tsx';

export function CockpitPhotosScreen(): ReactNode {
  const store = useStore();
  const { photos: picker, files } = usePorts();
  const photos = useSetting(cockpitPhotosSetting);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [denied, setDenied] = useState(false);

  const add = useAction(async (source: PhotoSource) => {
    setRefusal(null);
    const picked = await picker.pick(source);
    const result =
      picked.status === 'picked' ? await addCockpitPhoto(store, files, picked.photo) : picked;
    setDenied(result.status === 'denied');
    if (result.status === 'unreadable') {
      setRefusal('That file could not be read as a photo. Choose a JPEG or PNG.');
    } else if (result.status === 'too-large') {
      setRefusal(
        `That photo is ${result.size} ${result.unit}, and the limit is ${result.limit}. Choose a smaller copy, or lower the camera’s resolution.`,
      );
    }
  }, 'The photo could not be added.');

  const footer = (
    <>
      {refusal && <Banner tone="danger" title="Photo not added" message={refusal} />}
      <Row wrap>
        <Button
          label="Take photo"
          icon={Camera}
          variant="outlined"
          grow
          onPress={() => add.run('camera')}
        />
        <Button label="Choose photo" icon={Images} grow onPress={() => add.run('library')} />
      </Row>
    </>
  );

  return (
    <Screen layout="list" footer={footer}>
      {denied ? (
        <PermissionExplainer
          icon={Camera}
          title="Camera access is off"
          message="The app needs the camera to photograph your cockpit. You can still choose a photo that you already have."
          onRetry={() => add.run('camera')}
        />
      ) : (
        <Loaded value={photos}>
          {(all) =>
            all.length === 0 ? (
              <EmptyState
                icon={Camera}
                title="No photos yet"
                message="No two panels are quite alike. Add photos of the airplane that you fly, and zoom in on them here. They stay on this device."
              />
            ) : (
              <List
                data={all}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <PhotoCard photo={item} />}
              />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
