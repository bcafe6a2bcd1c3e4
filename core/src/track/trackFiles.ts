import { feetToMeters } from '../units/index.ts';
import { splitAtGaps, splitWhere } from './splitAtGaps.ts';
import type { TrackPoint } from './TrackPoint.ts';

interface NamedTrack {
  name: string;
  startedAt: number;
  points: readonly TrackPoint[];
}

const NOT_ALLOWED_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function xmlText(text: string): string {
  return text.replace(NOT_ALLOWED_IN_XML, '').replace(/[&<>]/g, (c) => `&#${c.charCodeAt(0)};`);
}

const isoTime = (time: number) => new Date(time).toISOString();
// Fixed notation, since XML's decimal type has no exponents and 1e-7 is a real longitude.
const degrees = (value: number) => value.toFixed(7);
const meters = (feet: number) => feetToMeters(feet).toFixed(1);

function gpxPoint({ lat, lon, altFt, t }: TrackPoint): string {
  const elevation = altFt === null ? '' : `<ele>${meters(altFt)}</ele>`;
  return `<trkpt lat="${degrees(lat)}" lon="${degrees(lon)}">${elevation}<time>${isoTime(t)}</time></trkpt>`;
}

function gpxLines({ name, points }: NamedTrack): string[] {
  return [
    '<gpx version="1.1" creator="Checkride Study" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${xmlText(name)}</name>`,
    ...splitAtGaps(points).flatMap((run) => ['<trkseg>', ...run.map(gpxPoint), '</trkseg>']),
    '</trk></gpx>',
  ];
}

function kmlTrack(run: readonly TrackPoint[]): string[] {
  const mode = run[0]?.altFt === null ? 'clampToGround' : 'absolute';
  return [
    `<gx:Track><altitudeMode>${mode}</altitudeMode>`,
    ...run.map(({ t }) => `<when>${isoTime(t)}</when>`),
    ...run.map(
      ({ lat, lon, altFt }) =>
        `<gx:coord>${degrees(lon)} ${degrees(lat)} ${meters(altFt ?? 0)}</gx:coord>`,
    ),
    '</gx:Track>',
  ];
}

function kmlLines({ name, points }: NamedTrack): string[] {
  // KML cannot leave one altitude out, so a stretch without any is drawn on the ground.
  const runs = splitAtGaps(points).flatMap((run) =>
    splitWhere(run, (a, b) => (a.altFt === null) !== (b.altFt === null)),
  );
  return [
    '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">',
    `<Placemark><name>${xmlText(name)}</name>`,
    '<Style><LineStyle><color>ffff00ff</color><width>3</width></LineStyle></Style>',
    '<gx:MultiTrack><altitudeMode>absolute</altitudeMode><gx:interpolate>0</gx:interpolate>',
    ...runs.flatMap(kmlTrack),
    '</gx:MultiTrack></Placemark></kml>',
  ];
}

const FORMATS = {
  gpx: { mimeType: 'application/gpx+xml', lines: gpxLines },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', lines: kmlLines },
};

export type TrackFormat = keyof typeof FORMATS;

/** A track as a file for other apps. Gaps stay gaps, and altitudes are meters above sea level. */
export function trackFile(
  track: NamedTrack,
  format: TrackFormat,
): { name: string; mimeType: string; text: string } {
  const { mimeType, lines } = FORMATS[format];
  return {
    name: `${isoTime(track.startedAt).slice(0, 10)} ${track.name}.${format}`,
    mimeType,
    text: ['<?xml version="1.0" encoding="UTF-8"?>', ...lines(track), ''].join('\n'),
  };
}
