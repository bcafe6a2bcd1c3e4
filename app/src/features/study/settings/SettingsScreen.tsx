import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { writeSetting } from '#store/settings/setting.ts';
import { themeSetting, type ThemeChoice } from '#store/settings/themeSetting.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { useStore } from '#store/useStore.ts';
import { ChoiceGroup, type Choice } from '#ui/ChoiceGroup.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

const THEMES: Choice<ThemeChoice>[] = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'night', label: 'Night' },
];

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const theme = useSetting(themeSetting);
  const setTheme = useAction(
    (choice: ThemeChoice) => writeSetting(store, themeSetting, choice),
    'The theme could not be saved.',
  );

  return (
    <Screen>
      <Section title="Theme">
        <ChoiceGroup label="Theme" choices={THEMES} value={theme.data} onChange={setTheme.run} />
        <Text variant="caption" tone="muted">
          Auto follows your device. Night is dim and warm, for a dark cockpit.
        </Text>
      </Section>
      <ListGroup>
        <ListRow
          icon={CalendarCheck}
          title="Study plan"
          detail="Certificate, checkride date and reminder"
          onPress={() => navigation.navigate('StudyPlan')}
        />
        <ListRow
          icon={FileUp}
          title="Import cards"
          detail="From Quizlet, Anki or a spreadsheet"
          onPress={() => navigation.navigate('ImportCards')}
        />
        <ListRow
          icon={ArchiveRestore}
          title="Backup and restore"
          detail="Keep your data, or move it"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={Info}
          title="About"
          detail="Aircraft, sources, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
