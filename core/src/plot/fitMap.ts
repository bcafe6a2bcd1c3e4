import type { Position } from '../geo/index.ts';
import { RADIANS_PER_DEGREE as RADIANS } from '../units/index.ts';
import { roundDownToStep } from './scales.ts';
import type { Point, Size } from './shapes.ts';

const EARTH_RADIUS_NM = 3440.07;
/** A track that never left the ramp is not blown up to fill the plot. */
const SMALLEST_SPAN_NM = 0.5;
/** Up to here, the scale at the plot's edge is within about 2% of the scale at its middle. */
const WIDEST_TO_SCALE_NM = 2000;

export interface MapFrame {
  project: (position: Position) => Point;
  /** Null when the plot covers so much of the globe that no one scale is true. */
  scaleBar: { nm: number; length: number } | null;
}

/** Averaged as vectors, so that neither the date line nor a pole is special. */
function meanPosition(positions: readonly Position[]): Position {
  let [x, y, z] = [0, 0, 0];
  for (const { lat, lon } of positions) {
    x += Math.cos(lat * RADIANS) * Math.cos(lon * RADIANS);
    y += Math.cos(lat * RADIANS) * Math.sin(lon * RADIANS);
    z += Math.sin(lat * RADIANS);
  }
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lon: Math.atan2(y, x) / RADIANS };
}

/** The azimuthal equidistant projection: nautical miles east and north of the center. */
function projectionAround(center: Position): (position: Position) => Point {
  const sinCenter = Math.sin(center.lat * RADIANS);
  const cosCenter = Math.cos(center.lat * RADIANS);
  return ({ lat, lon }) => {
    const sinLat = Math.sin(lat * RADIANS);
    const cosLat = Math.cos(lat * RADIANS);
    const turn = (lon - center.lon) * RADIANS;
    const east = cosLat * Math.sin(turn);
    const north = cosCenter * sinLat - sinCenter * cosLat * Math.cos(turn);
    const sinArc = Math.hypot(east, north);
    const arc = Math.atan2(sinArc, sinCenter * sinLat + cosCenter * cosLat * Math.cos(turn));
    const stretch = sinArc === 0 ? 0 : (EARTH_RADIUS_NM * arc) / sinArc;
    return { x: east * stretch, y: north * stretch };
  };
}

/** Frames one or more positions, north up, at one scale in both directions. */
export function fitMap(positions: readonly Position[], size: Size, margin: number): MapFrame {
  const toNm = projectionAround(meanPosition(positions));
  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const position of positions) {
    const { x, y } = toNm(position);
    west = Math.min(west, x);
    east = Math.max(east, x);
    south = Math.min(south, y);
    north = Math.max(north, y);
  }

  const scale = Math.min(
    (size.width - 2 * margin) / Math.max(east - west, SMALLEST_SPAN_NM),
    (size.height - 2 * margin) / Math.max(north - south, SMALLEST_SPAN_NM),
  );
  const middle = { x: (west + east) / 2, y: (south + north) / 2 };
  const barNm = roundDownToStep(size.width / 3 / scale);
  const isToScale = Math.max(east - west, north - south) <= WIDEST_TO_SCALE_NM;

  return {
    project(position) {
      const { x, y } = toNm(position);
      return {
        x: size.width / 2 + (x - middle.x) * scale,
        y: size.height / 2 - (y - middle.y) * scale,
      };
    },
    scaleBar: isToScale ? { nm: barNm, length: barNm * scale } : null,
  };
}
