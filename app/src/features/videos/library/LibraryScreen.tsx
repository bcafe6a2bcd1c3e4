import Folders from 'lucide-react-native/icons/folders';
import Video from 'lucide-react-native/icons/video';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { useLiveQuery } from '#store/useLiveQuery.ts';
import { watchLibrary } from '#store/videos/watchLibrary.ts';
import { Button } from '#ui/Button.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useLandscape } from '#ui/useLandscape.ts';

import { CategoryFilter } from './CategoryFilter.tsx';
import { VideoGrid } from './VideoGrid.tsx';

export function LibraryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const library = useLiveQuery(watchLibrary);
  const [chosenId, setChosenId] = useState<string | null>(null);
  // The chosen category may since have been deleted, and with none but Uncategorized there is no filter.
  const categories = library.data?.categories ?? [];
  const filterable = categories.length > 1;
  const category = filterable ? categories.find(({ id }) => id === chosenId) : undefined;

  // Held sideways, a phone has no height for a footer, so Record goes in the header.
  const landscape = useLandscape();
  const categoryName = category?.name;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Row gap="none">
          {landscape && <RecordButton variant="plain" category={categoryName} />}
          <IconButton
            icon={Folders}
            label="Categories"
            onPress={() => navigation.navigate('VideoCategories')}
          />
        </Row>
      ),
    });
  }, [navigation, landscape, categoryName]);

  return (
    <Screen
      layout="list"
      footer={!landscape && <RecordButton variant="filled" category={categoryName} />}
    >
      {filterable && (
        <CategoryFilter
          categories={categories}
          value={category?.id ?? null}
          onChange={setChosenId}
        />
      )}
      <Loaded value={library}>
        {(loaded) => <VideoGrid key={category?.id} library={loaded} category={category} />}
      </Loaded>
    </Screen>
  );
}

interface RecordButtonProps {
  variant: 'plain' | 'filled';
  category: string | undefined;
}

function RecordButton({ variant, category }: RecordButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Record a video"
      icon={Video}
      variant={variant}
      onPress={() => navigation.navigate('VideoRecorder', { category })}
    />
  );
}
