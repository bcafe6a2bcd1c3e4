import { cardFormSchema, MAX_CARD_TEXT_LENGTH } from '@checkride/core/ownCards';
import type { Card, Deck } from '@checkride/core/study';
import { revalidateLogic, useForm, useStore as useFormState } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { addCards, deleteCard, updateCard } from '#store/cards/editCards.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { describeLength } from '#ui/describeLength.ts';
import { fieldProps } from '#ui/fieldProps.ts';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { TextField } from '#ui/TextField.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useFormExit } from '#ui/useFormExit.ts';

const SIDES = [
  { name: 'question', label: 'Question' },
  { name: 'answer', label: 'Answer' },
] as const;

/** Edits `card`, or adds cards to `deck` when there is none. */
export function CardForm({ deck, card }: { deck: Deck; card?: Card }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const toast = useToast();
  const questionBox = useRef<ComponentRef<typeof TextInput>>(null);
  const answerBox = useRef<ComponentRef<typeof TextInput>>(null);
  const [questions, setQuestions] = useState(() => deck.cards.map(({ question }) => question));
  const [done, setDone] = useState(false);

  const form = useForm({
    defaultValues: { question: card?.question ?? '', answer: card?.answer ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: cardFormSchema(questions, card?.question) },
    onSubmitMeta: { addAnother: false },
    onSubmitInvalid({ formApi }) {
      const box = formApi.getFieldMeta('question')?.isValid ? answerBox : questionBox;
      box.current?.focus();
    },
    async onSubmit({ value, meta, formApi }) {
      await (card ? updateCard(store, card.id, value) : addCards(store, deck.id, [value]));
      toast.show({ message: 'Card saved' });
      if (!meta.addAnother) return setDone(true);
      setQuestions([...questions, value.question]);
      formApi.reset();
      questionBox.current?.focus();
    },
  });
  const save = useAction(
    (addAnother: boolean) => form.handleSubmit({ addAnother }),
    'The card could not be saved.',
  );
  const remove = useAction(async (id: string) => {
    toast.show({ message: 'Card deleted', undo: await deleteCard(store, id) });
    setDone(true);
  }, 'The card could not be deleted.');

  const changed = useFormState(form.store, (state) => !state.isDefaultValue);
  useFormExit({ changed, done }, () => navigation.popTo('Category', { categoryId: deck.id }));

  // With large text, a footer and the keyboard together would leave no room to type.
  const buttonsScroll = useFontScale() > 1.3;
  const buttons = (
    <Row wrap>
      {card ? (
        <Button
          label="Delete"
          icon={Trash}
          variant="outlined"
          tone="danger"
          grow
          disabled={done}
          onPress={() => remove.run(card.id)}
        />
      ) : (
        <Button
          label="Save, add another"
          variant="outlined"
          grow
          disabled={done}
          onPress={() => save.run(true)}
        />
      )}
      <Button label="Save" grow disabled={done} onPress={() => save.run(false)} />
    </Row>
  );

  return (
    <Screen footer={!buttonsScroll && buttons}>
      <Text variant="overline" tone="muted">
        {deck.name}
      </Text>
      {SIDES.map(({ name, label }) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <TextField
              {...fieldProps(field)}
              ref={name === 'question' ? questionBox : answerBox}
              autoFocus={name === 'question' && !card}
              label={label}
              hint={describeLength(field.state.value, MAX_CARD_TEXT_LENGTH)}
              multiline
            />
          )}
        </form.Field>
      ))}
      {buttonsScroll && buttons}
    </Screen>
  );
}
