import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { useAction } from '#ui/useAction.ts';

import { useForumRead } from '../data/queries.ts';
import { NotLoaded } from '../parts/NotLoaded.tsx';
import { Terms } from './Terms.tsx';

export function TermsScreen(): ReactNode {
  const query = useForumRead('readContact');
  const contact = query.data?.contact;
  const write = useAction(
    () => Linking.openURL(`mailto:${contact}`),
    'No mail app could be opened.',
  );

  return (
    <Screen>
      <Section title="Forum terms">
        <Terms />
      </Section>
      <Section title="Contact">
        {contact ? (
          <ListGroup>
            <ListRow
              icon={Mail}
              title="Write to the moderators"
              detail={contact}
              onPress={write.run}
            />
          </ListGroup>
        ) : (
          <NotLoaded query={query} />
        )}
      </Section>
    </Screen>
  );
}
