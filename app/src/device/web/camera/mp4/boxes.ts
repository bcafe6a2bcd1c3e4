/** An MP4 file is a tree of boxes, each led by its size and a four-letter type (ISO 14496-12). */
export interface Box {
  type: string;
  /** The whole box, its header included. */
  bytes: Uint8Array;
  body: DataView;
}

export const HEADER_BYTES = 8;

/** Throws unless the view holds whole boxes. */
export function readBoxes(view: DataView): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; at < view.byteLength;) {
    const size = view.getUint32(at);
    if (size < HEADER_BYTES || at + size > view.byteLength) throw new RangeError('Not a whole box');
    const bytes = new Uint8Array(view.buffer, view.byteOffset + at, size);
    boxes.push({
      type: String.fromCharCode(...bytes.subarray(4, HEADER_BYTES)),
      bytes,
      body: new DataView(view.buffer, bytes.byteOffset + HEADER_BYTES, size - HEADER_BYTES),
    });
    at += size;
  }
  return boxes;
}

/** The boxes that a path of types leads to. */
export function findBoxes(parent: Box, ...path: string[]): Box[] {
  return path.reduce(
    (parents, type) =>
      parents.flatMap(({ body }) => readBoxes(body)).filter((box) => box.type === type),
    [parent],
  );
}

export function bodyOf(parent: Box, ...path: string[]): DataView {
  const [box] = findBoxes(parent, ...path);
  if (!box) throw new RangeError(`No ${path.join('/')} box`);
  return box.body;
}

export function writeHeader(bytes: Uint8Array, type: string): void {
  new DataView(bytes.buffer, bytes.byteOffset).setUint32(0, bytes.length);
  bytes.set(new TextEncoder().encode(type), 4);
}
