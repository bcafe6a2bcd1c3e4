import { tripPage } from '../../core/src/trip/index.ts';
import { leg, tripWith } from '../../core/src/trip/testing/sampleTrip.ts';
import { expectAccessible } from '../testing/expectAccessible.ts';
import { button, field } from '../testing/locators.ts';
import { expect, test } from '../testing/test.ts';
import { fill, printed } from './testing/forms.ts';

test.use({ serviceWorkers: 'block' });

test('an assignment is prepared, kept and printed', async ({ page }) => {
  await page.goto('/tools/trip');
  await button(page, /^Navigation log/).tap();
  await button(page, /^Make a route/).tap();
  await page.getByRole('textbox').fill('kpao kmod');
  await page.keyboard.press('Enter');
  await button(page, /^Save/).tap();
  await page.goBack();
  await button(page, 'Choose a saved route').tap();
  await button(page, 'KPAO → KMOD').tap();
  await fill(page, {
    'Altitude, MSL': '5,500',
    Power: '2550',
    'Temperature aloft': '6',
    'Wind from': '300',
    'Wind speed': '15',
    'Fuel aboard': '18',
  });
  await button(page, 'Work it out').tap();
  await expect(page.getByText('4.2 + 2.7 = 6.9 gal')).toBeVisible();

  await button(page, 'Next: Weight and balance').tap();
  await fill(page, {
    'Empty weight': '850',
    'Empty moment': '112.2',
    Pilot: '170',
    Baggage: '-10',
  });
  await button(page, 'Work it out').tap();
  await expect(page.getByRole('alert')).toHaveText([
    /moment ÷ 1000/,
    /or 0 for none/,
    /negative/,
    /fuel burned/,
  ]);
  await expect(field(page, 'Empty moment')).toBeFocused();
  await expect(page.getByText(/within limits/i)).toHaveCount(0);
  await fill(page, { 'Empty moment': '112,200', Passenger: '180', Baggage: '10' });
  await button(page, 'Use the log’s 3.6 gal').tap();
  await button(page, 'Work it out').tap();
  await expect(page.getByRole('row', { name: /^Takeoff/ })).toHaveText(
    'Takeoff1,314.4135.87178,581',
  );
  await expect(page.getByRole('img', { name: /CG envelope/ })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();

  await button(page, /^Takeoff/).tap();
  await button(page, /^Choose an airport/).tap();
  await field(page, 'Find an airport').fill('kpao');
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: 'Runway 13' }).tap();
  await button(page, 'Fill from the METAR').tap();
  await expect(field(page, 'Altimeter')).toHaveValue('30.01');
  await button(page, 'Work it out').tap();
  await expect(page.getByText(/correction ends at 10 kt/)).toBeVisible();
  await button(page, 'Change the figures').tap();
  await page.getByRole('radio', { name: 'Runway 31' }).tap();
  await page.goBack();
  await expect(button(page, /^Takeoff/)).toContainText('to spare. Sample, not real weather');

  await page.reload();
  await button(page, 'Print or save as PDF').tap();
  for (const text of ['Within limits', 'KPAO, runway 31', 'KPAO to KMOD', 'transcription']) {
    await expect(printed(page)).toContainText(text);
  }
});

test.describe('a trip full of cautions prints on one sheet', () => {
  const runway = {
    airportCode: 'KMRY',
    runwayIdent: '28L',
    paved: false,
    flapsUp: true,
    windDir: '070',
    windKt: '18',
    gustKt: '26',
    metar: {
      raw: 'METAR KMRY 072213Z 07018G26KT 2 1/2SM BR OVC007 25/13 A2992 RMK AO2 CIG 005V009 SLP172 T02500128',
    },
  };

  for (const count of [3, 9]) {
    test(`with ${count} legs`, async ({ page }) => {
      const legs = Array.from({ length: count }, (_, i) =>
        leg(`KAA${i}`, `KAA${i + 1}`, { trueCourse: 270 }),
      );
      await page.setContent(
        tripPage(
          tripWith(
            { takeoff: runway, landing: runway, load: { passengerLb: '0', fuelGal: '7' } },
            { legs },
          ),
          Date.now(),
        ),
      );

      for (const format of ['Letter', 'A4']) {
        const pdf = (await page.pdf({ format })).toString('latin1');
        expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
      }
    });
  }
});
