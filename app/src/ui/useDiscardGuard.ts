import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialogs } from './dialogs/useDialogs.ts';

/** Asks before the user leaves a screen with typed text that is not saved. */
export function useDiscardGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
