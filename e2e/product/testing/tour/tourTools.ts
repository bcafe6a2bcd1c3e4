import { fill } from '../../../trip/testing/forms.ts';
import { field, press } from '../test.ts';

async function calculators({ page, see, open, tap, closeSheet }) {
  await open('/tools', 'Converter');
  await tap(/^Converter/, 'Converter');
  await page.getByRole('textbox').first().fill('ten');
  await see('Enter a number.');

  await open('/tools/route', 'Saved routes');
  await tap(/^KPAO – KSQL/, /^Total/);
  await press(page, 'Search for an airport');
  await field(page, 'Find an airport').fill('half moon');
  await see('KHAF');
  await closeSheet();
}

async function tracks({ open, tap, peek }) {
  await open('/tools/tracks', 'From KPAO');
  await tap(/^From KPAO/, 'GPX');
  await peek('Rename track', 'Track name');
  await peek('Delete track', 'Delete this track?');

  await open('/tools/track', 'only while this page stays open');
  await tap('Start', 'KPAO · Palo Alto');
  await tap('Stop', 'Stop recording?');
  await tap('Stop and save', 'GPX');
}

async function trip({ page, see, open, tap }) {
  await open('/tools/trip/log', 'Choose a saved route');
  await tap('Choose a saved route', 'Saved routes');
  await press(page, /^KPAO → /);
  await fill(page, {
    'Altitude, MSL': '5,500',
    Power: '2550',
    'Temperature aloft': '6',
    'Wind from': '300',
    'Wind speed': '15',
    'Fuel aboard': '18',
  });
  await tap('Work it out', 'Change the figures');

  await page.getByRole('tab', { name: 'Tools' }).click();
  await press(page, /^Prepare the trip/);
  await press(page, /^Weight and balance/);
  await tap('Work it out', /or 0 for none/);
  await fill(page, { Pilot: '170', Passenger: '180', Baggage: '10', 'Trip fuel': '4' });
  await tap('Work it out', /within limits/i);
  await page.goBack();

  for (const phase of [/^Takeoff/, /^Landing/]) {
    await press(page, phase);
    await tap(/^Choose an airport/, 'Choose an airport');
    await field(page, 'Find an airport').fill('kpao');
    await press(page.getByRole('dialog'), /KPAO/);
    await page.getByRole('radio', { name: 'Runway 31' }).click();
    await tap('Fill from the METAR', /METAR KPAO/);
    await tap('Work it out', 'Change the figures');
    await page.goBack();
  }
  await see('to spare');
}

export async function tourTools(guide) {
  for (const part of [calculators, tracks, trip]) await part(guide);
}
