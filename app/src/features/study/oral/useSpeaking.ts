import { spoken } from '@checkride/core/oral';
import { useEffect } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { useToast } from '#ui/toast/useToast.ts';

/** Reads each new text aloud, and falls silent when there is none. */
export function useSpeaking(text: string | null): void {
  const { speech } = usePorts();
  const { show } = useToast();

  useEffect(() => {
    if (text === null) return;
    const report = (): void =>
      show({ message: 'This device could not read aloud.', failure: true });
    speech.speak(spoken(text)).catch(report);
    return () => void speech.stop().catch(report);
  }, [speech, show, text]);
}
