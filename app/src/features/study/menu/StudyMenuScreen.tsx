import { tally } from '@checkride/core/study';
import Speech from 'lucide-react-native/icons/speech';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useDeferredValue, type ReactNode } from 'react';

import { aircraftCards, aircraftDecks } from '#catalog/aircraftDecks.ts';
import { watchOverview } from '#store/progress/watchOverview.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { countCards } from '../flashcard/countCards.ts';
import { TodayCard } from '../today/TodayCard.tsx';
import { AircraftHeading } from './AircraftHeading.tsx';
import { deckIcon } from './deckIcon.ts';
import { Rehearsals } from './Rehearsals.tsx';
import { Shortcuts } from './Shortcuts.tsx';
import { Tile, TileGrid } from './Tile.tsx';
import { ZuluClock } from './ZuluClock.tsx';

/** As many as a phone shows before scrolling. */
const TILES_IN_VIEW = 4;

export function StudyMenuScreen(): ReactNode {
  const navigation = useAppNavigation();
  const overview = useLiveQuery(watchOverview);
  // The tiles work without their counts, so they do not wait for them.
  const { aircraft, oral, own } = overview.data ?? {};
  // What lies below the fold follows a frame later.
  const drawnOnce = useDeferredValue(true, false);

  return (
    <Screen footer={<ZuluClock />}>
      <AircraftHeading progress={aircraft && tally(aircraftCards, aircraft)} />
      {overview.status === 'error' && (
        <Banner tone="danger" message="Your progress could not be read.">
          <Button label="Retry" variant="outlined" onPress={overview.retry} />
        </Banner>
      )}
      <TodayCard />
      <Shortcuts />
      <Section title="Flashcards">
        <TileGrid>
          {aircraftDecks
            .slice(0, drawnOnce ? undefined : TILES_IN_VIEW)
            .map(({ id, name, cards }) => (
              <Tile
                key={id}
                icon={deckIcon(id)}
                title={name}
                count={countCards(cards.length)}
                progress={aircraft && tally(cards, aircraft)}
                onPress={() => navigation.navigate('Deck', { deckId: id })}
              />
            ))}
          {drawnOnce && (
            <>
              <Tile
                icon={Speech}
                title="Oral Exam"
                count="By subject"
                progress={oral}
                onPress={() => navigation.navigate('OralDecks')}
              />
              <Tile
                icon={SquarePen}
                title="My Cards"
                count={own ? countCards(own.total) : ''}
                progress={own}
                onPress={() => navigation.navigate('MyCards')}
              />
            </>
          )}
        </TileGrid>
      </Section>
      {drawnOnce && <Rehearsals />}
    </Screen>
  );
}
