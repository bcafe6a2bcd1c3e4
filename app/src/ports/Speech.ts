export interface Speech {
  /** Starts to read English aloud, cutting off whatever was being read. */
  speak: (text: string) => Promise<void>;
  stop: () => Promise<void>;
}
