import type { Certificate } from '@checkride/core/content';
import { tally } from '@checkride/core/study';
import type { ReactNode } from 'react';

import { watchOralDecks } from '#store/progress/watchDeck.ts';
import { chooseCertificate } from '#store/reviews/chooseCertificate.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { countCards } from '../flashcard/countCards.ts';
import { DeckRow } from '../flashcard/DeckRow.tsx';
import { CertificateChoice } from '../oral/CertificateChoice.tsx';

export function OralDecksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const oral = useLiveQuery(watchOralDecks);
  const choose = useAction(
    (chosen: Certificate) => chooseCertificate(store, chosen),
    'Your certificate could not be saved.',
  );

  return (
    <Screen>
      <Loaded value={oral}>
        {({ certificate, decks, statuses }) => (
          <>
            <Section title="Your checkride">
              <CertificateChoice value={certificate} onChange={choose.run} />
              <Text variant="caption" tone="muted">
                {certificate
                  ? 'Cards for the other certificate are left out of decks, quizzes and search.'
                  : 'Some rules differ. Until you choose, you see only the cards that hold for both.'}
              </Text>
            </Section>
            <Section title={`Decks · ${countCards(decks.flatMap(({ cards }) => cards).length)}`}>
              {decks.map(({ id, name, cards }) => (
                <DeckRow
                  key={id}
                  name={name}
                  progress={tally(cards, statuses)}
                  onPress={() => navigation.navigate('Deck', { deckId: id })}
                />
              ))}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
