import type { AirportDirectory } from '@checkride/core/airports';
import { measureRoute } from '@checkride/core/route';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { RouteRecord } from '#store/routes/routeSchema.ts';
import { deleteRoute, saveRoute } from '#store/routes/savedRoutes.ts';
import { useStore } from '#store/useStore.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useNumberFormat } from '../useNumberFormat.ts';

interface Props {
  route: RouteRecord;
  airports: AirportDirectory;
  onOpen: () => void;
}

export function SavedRouteRow({ route, airports, onOpen }: Props): ReactNode {
  const store = useStore();
  const toast = useToast();
  const format = useNumberFormat();
  const title = route.icaoList.join(' – ');
  const stops = route.icaoList.map(airports.find);
  const remove = useAction(async () => {
    await deleteRoute(store, route.id);
    toast.show({ message: 'Route deleted', undo: () => saveRoute(store, route.icaoList) });
  }, 'The route could not be deleted.');

  return (
    <ListGroup>
      <ListRow
        title={title}
        detail={
          stops.every((stop) => stop !== undefined)
            ? format.distance(measureRoute(stops, route.createdAt).totalNm)
            : 'Airport not found'
        }
        onPress={onOpen}
        actions={
          <IconButton icon={Trash} label={`Delete ${title}`} tone="muted" onPress={remove.run} />
        }
      />
    </ListGroup>
  );
}
