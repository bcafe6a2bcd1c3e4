import { categoryChoices } from '@checkride/core/videos';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useLiveQuery } from '#store/useLiveQuery.ts';
import { watchCategories } from '#store/videos/videoCategories.ts';
import { Chip } from '#ui/Chip.tsx';
import { Field } from '#ui/Field.tsx';
import type { fieldProps } from '#ui/fieldProps.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { TextField } from '#ui/TextField.tsx';

interface Props extends ReturnType<typeof fieldProps> {
  onSubmit: () => void;
}

/** A category's name: chosen from those that exist and the suggestions, or typed. */
export function CategoryField({ onSubmit, ...field }: Props): ReactNode {
  const categories = useLiveQuery(watchCategories);
  const [typing, setTyping] = useState(false);
  const choose = (name: string | null): void => {
    if (typing && name === null) return;
    setTyping(name === null);
    field.onChangeText(name ?? '');
  };

  return (
    <Stack>
      <Field label="Category">
        <Loaded value={categories}>
          {(existing) => (
            <Row wrap role="radiogroup" aria-label="Category">
              {categoryChoices(existing).map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={name}
                  selected={!typing && name === field.value}
                  onPress={() => choose(name)}
                />
              ))}
              <Chip
                role="radio"
                label="New category"
                icon={Plus}
                selected={typing}
                onPress={() => choose(null)}
              />
            </Row>
          )}
        </Loaded>
      </Field>
      {typing && (
        <TextField
          {...field}
          label="Category name"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => onSubmit()}
        />
      )}
    </Stack>
  );
}
