import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** A web server on loopback that answers with its `respond`, and stops when the test ends. */
export async function startFeed(respond) {
  const feed = { respond, requests: [], url: '' };
  const server = createServer((request, response) => {
    feed.requests.push(request);
    feed.respond(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  feed.url = `http://127.0.0.1:${server.address().port}/cache`;
  return feed;
}

/** A METAR file in the Aviation Weather Center's form. */
export function metarXml(...reports) {
  const records = reports.map(
    ({ icao = 'KXYZ', raw, at, lat = 40, lon = -100 }) =>
      `<METAR><raw_text>${raw}</raw_text><station_id>${icao}</station_id>` +
      `<observation_time>${typeof at === 'number' ? new Date(at).toISOString() : at}</observation_time>` +
      `<latitude>${lat}</latitude><longitude>${lon}</longitude><sky_condition sky_cover="CLR"/></METAR>`,
  );
  return `<?xml version="1.0"?><response><data>${records.join('')}</data></response>`;
}
