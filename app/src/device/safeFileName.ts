/** A name made of the user's text, without what file systems forbid or read as a path. */
export function safeFileName(name: string): string {
  return name.replace(/[^\p{L}\p{M}\p{N} ._()-]+/gu, '-').replace(/^\.+/, '');
}
