import { workNavLog } from '@checkride/core/trip';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { CheckRow } from '#ui/CheckRow.tsx';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { FieldError } from '#ui/FieldError.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { NumberField } from '#ui/NumberField.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { Calculator } from './Calculator.tsx';
import { FieldPair } from './FieldPair.tsx';
import { FormSection } from './FormSection.tsx';
import { useFields } from './useFields.ts';
import { useTrip, type TripEditor } from './useTrip.ts';

const RESERVES = [
  { value: false, label: 'Day reserve' },
  { value: true, label: 'Night reserve' },
];

const nameOf = ({ icaoList }: TripEditor['routes'][number]): string => icaoList.join(' → ');

export function TripLogScreen(): ReactNode {
  return <Loaded value={useTrip()}>{(editor) => <NavLog {...editor} />}</Loaded>;
}

function NavLog({ trip, routes, change, retrySave }: TripEditor): ReactNode {
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();
  const { routeId, night, landsAtEachStop, ...texts } = trip.draft.navLog;
  const { value, errors } = workNavLog(trip);
  const { propsOf, check, checked } = useFields(
    { ...texts, fuelGal: trip.draft.load.fuelGal },
    errors,
    (name, text) => change(name === 'fuelGal' ? 'load' : 'navLog', { [name]: text }),
  );

  const route = routes.find(({ id }) => id === routeId);
  const openRoutes = (): void => navigation.navigate('Route');
  const chooseRoute = (): void =>
    showMenu('Saved routes', [
      ...routes.map((saved) => ({
        label: nameOf(saved),
        onPress: () => change('navLog', { routeId: saved.id }),
      })),
      { label: 'Make another', icon: Plus, onPress: openRoutes },
    ]);

  return (
    <Calculator sheet={value?.sheet} onInvalid={check} retrySave={retrySave}>
      <FormSection title="Route">
        <ListGroup>
          {routes.length === 0 ? (
            <ListRow
              icon={RouteIcon}
              title="Make a route"
              detail="Save it there, then come back"
              onPress={openRoutes}
            />
          ) : (
            <ListRow
              icon={RouteIcon}
              title={route ? nameOf(route) : 'Choose a saved route'}
              onPress={chooseRoute}
            />
          )}
          {trip.legs.length > 1 && (
            <CheckRow
              label="Land at each airport"
              detail="Each landing adds a takeoff and a climb"
              checked={landsAtEachStop}
              onChange={(lands) => change('navLog', { landsAtEachStop: lands })}
            />
          )}
        </ListGroup>
        {route && trip.legs.length === 0 ? (
          <FieldError message="An airport on this route is no longer listed. Choose another route." />
        ) : (
          checked && errors?.legs !== undefined && <FieldError message={errors.legs} />
        )}
      </FormSection>

      <FormSection title="Cruise">
        <FieldPair>
          <NumberField label="Altitude, MSL" unit="ft" {...propsOf('altitudeFt')} />
          <NumberField label="Power" unit="RPM" {...propsOf('rpm')} />
        </FieldPair>
        <NumberField label="Temperature aloft" unit="°C" signed {...propsOf('tempC')} />
        <FieldPair>
          <NumberField label="Wind from" unit="° true" {...propsOf('windDir')} />
          <NumberField label="Wind speed" unit="kt" {...propsOf('windKt')} />
        </FieldPair>
      </FormSection>

      <FormSection title="Fuel">
        <NumberField
          label="Fuel aboard"
          unit="gal"
          hint="Shared with weight and balance."
          {...propsOf('fuelGal')}
        />
        <ChoiceGroup
          label="Reserve"
          choices={RESERVES}
          value={night}
          onChange={(chosen) => change('navLog', { night: chosen })}
        />
      </FormSection>
    </Calculator>
  );
}
