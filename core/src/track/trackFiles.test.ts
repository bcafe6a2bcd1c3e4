import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { describe, expect, test } from 'vitest';
import { fixAt, TAKEOFF } from './testing/fixAt.ts';
import { trackFile } from './trackFiles.ts';

const beforeGap = [fixAt(0, 0), fixAt(5, 200), fixAt(10, 400)];
const afterGap = [fixAt(300, 9000, { altFt: -210 }), fixAt(305, 9200, { lon: 1e-7 })];
const track = { name: 'KPAO to KSQL', startedAt: TAKEOFF, points: [...beforeGap, ...afterGap] };

function readBack(format, changes = {}) {
  const { text } = trackFile({ ...track, ...changes }, format);
  const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  return { gpx, kml }[format](document).features[0];
}

describe.each(['gpx', 'kml'])('an independent reader of our %s', (format) => {
  test('finds every position, altitude and time, with the gap left open', () => {
    const { geometry, properties } = readBack(format);
    const stretches = [beforeGap, afterGap];

    expect(geometry.coordinates ?? geometry.geometries.map((line) => line.coordinates)).toEqual(
      stretches.map((points) =>
        points.map(({ lon, lat, altFt }) => [
          expect.closeTo(lon, 6),
          expect.closeTo(lat, 6),
          expect.closeTo(altFt * 0.3048, 1),
        ]),
      ),
    );
    expect(properties.coordinateProperties.times).toEqual(
      stretches.map((points) => points.map(({ t }) => new Date(t).toISOString())),
    );
  });

  test('finds the name as text, whatever it holds', () => {
    const name = `</name><b>Tom & "Jerry's" ]]> Zürich 🛩`;
    expect(readBack(format, { name: `${name}\u0000\ud800` }).properties.name).toBe(name);
  });
});

test('an unknown altitude is never written as sea level', () => {
  const points = beforeGap.map((point) => ({ ...point, altFt: null }));
  expect(readBack('gpx', { points }).geometry.coordinates[0]).toHaveLength(2);
  expect(trackFile({ ...track, points }, 'kml').text).toContain('clampToGround');
});
