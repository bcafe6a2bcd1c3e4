import { countOf } from '@checkride/core/numbers';
import { suggestCategories, UNCATEGORIZED } from '@checkride/core/videos';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useLiveQuery } from '#store/useLiveQuery.ts';
import { watchCountedCategories } from '#store/videos/watchLibrary.ts';
import { Button } from '#ui/Button.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Row } from '#ui/Stack.tsx';

import { useCategoryEditor } from './useCategoryEditor.tsx';

export function CategoriesScreen(): ReactNode {
  const found = useLiveQuery(watchCountedCategories);
  const editor = useCategoryEditor(found.data ?? []);
  const suggestions = found.data ? suggestCategories(found.data) : [];

  return (
    <Screen footer={<Button label="New category" icon={Plus} onPress={editor.create} />}>
      <Loaded value={found}>
        {(categories) => (
          <ListGroup>
            {categories.map((category) => (
              <ListRow
                key={category.id}
                icon={Folder}
                title={category.name}
                detail={countOf(category.count, 'video')}
                actions={
                  category.id !== UNCATEGORIZED.id && (
                    <IconButton
                      icon={Ellipsis}
                      label={`Options for ${category.name}`}
                      onPress={() => editor.showOptions(category)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
      {suggestions.length > 0 && (
        <Section title="Suggestions">
          <Row wrap>
            {suggestions.map((name) => (
              <Button
                key={name}
                label={name}
                aria-label={`Add ${name}`}
                icon={Plus}
                variant="outlined"
                onPress={() => editor.add(name)}
              />
            ))}
          </Row>
        </Section>
      )}
      {editor.sheet}
    </Screen>
  );
}
