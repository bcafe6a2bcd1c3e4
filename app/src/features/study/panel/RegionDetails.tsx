import type { Region } from '@checkride/core/drills';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { aircraftCards } from '#catalog/aircraftDecks.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { space } from '#ui/theme/tokens.ts';
import { useAnnouncement } from '#ui/useAnnouncement.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useLandscape } from '#ui/useLandscape.ts';

/** Sits beside the drawing and not over it, so that the next control is one tap away. */
export function RegionDetails({
  region,
  onClose,
}: {
  region: Region;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const landscape = useLandscape();
  const cards = aircraftCards.filter(({ id }) => region.cards.includes(id));
  useAnnouncement(`${region.name}. ${region.about}`);

  return (
    <View
      role="region"
      aria-label="About this control"
      aria-live="polite"
      style={[styles.details, landscape ? styles.beside : styles.below]}
    >
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} variant="question" maxFontSizeMultiplier={1.2} grow>
          {region.name}
        </Text>
        <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
      </Row>
      <ScrollView key={region.id} tabIndex={0} contentContainerStyle={styles.content}>
        <Text>{region.about}</Text>
        {region.caveat && <Banner tone="caution" message={region.caveat} />}
        <SourceNote source={region.source} />
        {cards.length > 0 && (
          <Section title="Cards">
            {cards.map(({ id, question }) => (
              <Text key={id} variant="small">
                {question}
              </Text>
            ))}
            <Button
              label={cards.length === 1 ? 'Study this card' : `Study these ${cards.length} cards`}
              variant="outlined"
              onPress={() =>
                navigation.navigate('Practice', { cardIds: region.cards, title: region.name })
              }
            />
          </Section>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  details: { borderColor: colors.hairline, backgroundColor: colors.card },
  below: { height: '45%', borderTopWidth: 1 },
  beside: { width: '42%', maxWidth: 420, borderLeftWidth: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
