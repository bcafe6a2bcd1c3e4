import { countOf } from '@checkride/core/numbers';
import { formatBytes } from '@checkride/core/videos';
import type { ReactNode } from 'react';

import { useLiveQuery } from '#store/useLiveQuery.ts';
import { watchCount, type Library } from '#store/videos/watchLibrary.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { space } from '#ui/theme/tokens.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { ClipSummary } from '../parts/ClipSummary.tsx';
import { TILE_MARGIN } from './VideoTile.tsx';

interface Props {
  library: Library;
  categoryId: string | null;
}

/** The recordings that wait for a name, then how many videos there are and the space they use. */
export function GridHeader({ library, categoryId }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useLiveQuery(watchCount, categoryId).data;
  return (
    <Stack style={styles.header}>
      {library.unnamed.map((video) => (
        <Card key={video.id} style={styles.unnamed}>
          <ClipSummary video={video} title="Unsaved recording" />
          <Button
            label="Name it"
            variant="outlined"
            onPress={() => navigation.navigate('SaveVideo', { videoId: video.id })}
          />
        </Card>
      ))}
      <Row wrap spread>
        <Text variant="small" strong>
          {count !== undefined && countOf(count, 'video')}
        </Text>
        <Text variant="small" tone="muted">
          {`${formatBytes(library.spaceUsedBytes)} used${categoryId ? ' in all' : ''}`}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { padding: TILE_MARGIN },
  unnamed: { padding: space.md, borderColor: colors.caution },
}));
