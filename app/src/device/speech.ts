import * as voice from 'expo-speech';

import type { Speech } from '#ports/Speech.ts';

// On iOS the app's own audio session is muted by the silent switch.
const OPTIONS = { language: 'en-US', useApplicationAudioSession: false };

/** Counts requests, so that one overtaken while it waited for silence stays unsaid. */
let latest = 0;

export const speech: Speech = {
  async speak(text) {
    const request = ++latest;
    await voice.stop();
    if (request === latest) voice.speak(text, OPTIONS);
  },
  stop() {
    latest++;
    return voice.stop();
  },
};
