import { Refusal } from '@checkride/core/contract';

/** Two words stand in for the server's filter, whose library does not load under Metro. */
export function assertPolite(fields: Record<string, string>): void {
  for (const [field, text] of Object.entries(fields)) {
    const [word] = /fuck|shit/i.exec(text) ?? [];
    if (word) throw new Refusal('language', { field, message: `Please reword “${word}”.` });
  }
}
