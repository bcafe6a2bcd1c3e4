import type { Point, Rect, Size } from '@checkride/core/drills';

export const MAX_ZOOM = 6;

/** The point of the picture that is in the middle of the frame, and the zoom. */
export interface Camera extends Point {
  zoom: number;
}

export interface Stage {
  /** In the picture's own units. */
  bounds: Rect;
  /** In points. */
  frame: Size;
  /** Points to a unit at 1×. */
  fit: number;
}

/** How far the camera can go each way without showing more margin than it must. */
export function travel(
  { bounds, frame, fit }: Stage,
  zoom: number,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  const halfWidth = Math.min(frame.width / (fit * zoom), bounds.width) / 2;
  const halfHeight = Math.min(frame.height / (fit * zoom), bounds.height) / 2;
  return {
    x: [bounds.x + halfWidth, bounds.x + bounds.width - halfWidth],
    y: [bounds.y + halfHeight, bounds.y + bounds.height - halfHeight],
  };
}

function within(value: number, [least, most]: [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function confined(stage: Stage, camera: Camera): Camera {
  'worklet';
  const zoom = within(camera.zoom, [1, MAX_ZOOM]);
  const { x, y } = travel(stage, zoom);
  return { zoom, x: within(camera.x, x), y: within(camera.y, y) };
}

/** At 1×, and at the top of a picture that is taller than the frame. */
export function home(stage: Stage): Camera {
  return confined(stage, { x: stage.bounds.x, y: stage.bounds.y, zoom: 1 });
}

/** The point of the picture that shows at a point of the frame. */
export function pointUnder({ frame, fit }: Stage, camera: Camera, touch: Point): Point {
  'worklet';
  return {
    x: camera.x + (touch.x - frame.width / 2) / (fit * camera.zoom),
    y: camera.y + (touch.y - frame.height / 2) / (fit * camera.zoom),
  };
}

/** Zooms so that what is under the fingers stays under them. */
export function zoomedAbout(stage: Stage, camera: Camera, touch: Point, factor: number): Camera {
  'worklet';
  const zoom = within(camera.zoom * factor, [1, MAX_ZOOM]);
  const held = pointUnder(stage, camera, touch);
  const shrink = camera.zoom / zoom;
  return confined(stage, {
    zoom,
    x: held.x + (camera.x - held.x) * shrink,
    y: held.y + (camera.y - held.y) * shrink,
  });
}

export function inView(stage: Stage, camera: Camera): Rect {
  const scale = stage.fit * camera.zoom;
  return {
    ...pointUnder(stage, camera, { x: 0, y: 0 }),
    width: stage.frame.width / scale,
    height: stage.frame.height / scale,
  };
}
