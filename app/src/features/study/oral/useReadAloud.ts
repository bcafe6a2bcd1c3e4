import { readAloudSetting } from '#store/orals/oralSettings.ts';
import { writeSetting } from '#store/settings/setting.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { useStore } from '#store/useStore.ts';
import { useAction } from '#ui/useAction.ts';

/** Whether the examiner's questions are read aloud, and how to change that. */
export function useReadAloud(): [on: boolean, turn: (on: boolean) => void] {
  const store = useStore();
  const { data = false } = useSetting(readAloudSetting);
  const turn = useAction(
    (on: boolean) => writeSetting(store, readAloudSetting, on),
    'That choice could not be saved.',
  );
  return [data, turn.run];
}
