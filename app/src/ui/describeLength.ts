/** A field's hint: a count of its characters, once the limit is near. */
export function describeLength(text: string, max: number): string | undefined {
  const { length } = [...text];
  return length > 0.8 * max ? `${length} of ${max} characters` : undefined;
}
