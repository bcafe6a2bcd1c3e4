import { field } from '../test.ts';

export async function tourWeather({ page, see, open, tap, peek }) {
  await open('/weather/KAPA', 'Sample, not real weather');
  await peek(/^15008KT/, 'Wind from 150° true at 8 kt');
  await open('/weather/KSFO', 'MVFR');
  await open('/weather/KMRY', 'LIFR');

  await open('/weather', 'KMRY');
  await field(page, 'Find an airport').fill('san carlos');
  await see('KSQL');
  await tap(/KSQL/, 'Sample, not real weather');
  await page.context().setOffline(true);
  await see(/^Offline — data from/);
}
