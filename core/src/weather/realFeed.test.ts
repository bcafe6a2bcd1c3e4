import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { decodeMetar, decodeTaf, explainReport, FLIGHT_CATEGORIES } from './index.ts';

const FEED = '../shared/data/feed';

function readReports(kind) {
  const xml = gunzipSync(readFileSync(`${FEED}/${kind}s.cache.xml.gz`)).toString();
  return xml
    .split('<raw_text>')
    .slice(1)
    .map((record) => ({
      raw: /^(?:<!\[CDATA\[)?([^\]<]*)/.exec(record)[1],
      issuedAt: new Date(/(?:observation|issue)_time>([^<]+)/.exec(record)[1]),
      category: /<flight_category>([^<]*)/.exec(record)?.[1],
      validTo: Date.parse(/<valid_time_to>([^<]+)/.exec(record)?.[1]),
    }));
}

describe.skipIf(!existsSync(FEED))('a whole feed from the Aviation Weather Center', () => {
  test('no METAR reads better than the Center has it', () => {
    const rank = (category) => FLIGHT_CATEGORIES.indexOf(category);
    // The Center misses a visibility that is written with NDV.
    const reports = readReports('metar').filter(({ raw }) => !raw.includes('NDV'));
    const tooGood = reports.filter(
      ({ raw, issuedAt, category }) =>
        rank(decodeMetar(raw, issuedAt).flightCategory) >
        rank(rank(category) < 0 ? 'MVFR' : category),
    );
    expect(reports.length).toBeGreaterThan(5000);
    expect(tooGood).toEqual([]);
  });

  test('every TAF ends when the Center says', () => {
    const misdated = readReports('taf').filter(
      ({ raw, issuedAt, validTo }) => decodeTaf(raw, issuedAt).valid?.to !== validTo,
    );
    expect(misdated).toEqual([]);
  });

  test('over 99% of the groups in US reports are explained', () => {
    const groups = [...readReports('metar'), ...readReports('taf')]
      .filter(({ raw }) => / K\w{3} \d{6}Z/.test(raw))
      .flatMap(({ raw }) => explainReport(raw));
    expect(groups.filter((group) => group.explanation).length / groups.length).toBeGreaterThan(
      0.99,
    );
  });
});
