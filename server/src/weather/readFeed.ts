import { stationReportSchema, type ReportKind, type StationReport } from '@checkride/core/contract';
import { events } from 'sax';

const ELEMENTS = {
  metar: { report: 'METAR', time: 'observation_time' },
  taf: { report: 'TAF', time: 'issue_time' },
};
const MAX_TAG_DEPTH = 16;

/**
 * The reports in one of the Aviation Weather Center's XML files. A faulty report is skipped, but a
 * document that is malformed or cut off rejects.
 */
export async function readFeed(
  kind: ReportKind,
  xml: AsyncIterable<Uint8Array>,
): Promise<StationReport[]> {
  const { report, time } = ELEMENTS[kind];
  const wanted = new Set(['station_id', 'raw_text', time, 'latitude', 'longitude']);
  const reports: StationReport[] = [];
  const fields = new Map<string, string>();
  let field: string | null = null;

  const batches = events(xml, {
    strict: true,
    position: false,
    maxTagDepth: MAX_TAG_DEPTH,
    events: ['opentagstart', 'text', 'cdata', 'closetag'],
  });
  for await (const batch of batches) {
    for (const event of batch) {
      if (event.type === 'opentagstart') {
        field = wanted.has(event.data.name) ? event.data.name : null;
      } else if (event.type !== 'closetag') {
        if (field) fields.set(field, (fields.get(field) ?? '') + event.data);
      } else if (event.data === report) {
        const { data } = stationReportSchema.safeParse(toReport(kind, fields));
        // A string cut from the document would keep its whole chunk in memory.
        if (data) reports.push({ ...data, issuedAt: new Date(data.issuedAt).toISOString() });
        fields.clear();
      } else {
        field = null;
      }
    }
  }
  return reports;
}

function toReport(kind: ReportKind, fields: Map<string, string>): Partial<StationReport> {
  const text = (name: string) => fields.get(name)?.trim() ?? '';
  return {
    kind,
    icao: text('station_id'),
    // Reports are teleprinter text: anything but printable ASCII is a line break or noise.
    raw: text('raw_text').replace(/[^!-~]+/g, ' '),
    issuedAt: text(ELEMENTS[kind].time),
    position: { lat: parseFloat(text('latitude')), lon: parseFloat(text('longitude')) },
  };
}
