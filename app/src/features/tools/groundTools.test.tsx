import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftRouteSetting } from '#store/routes/draftRouteSetting.ts';
import { readSetting, writeSetting } from '#store/settings/setting.ts';
import { press, type } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

describe('converter', () => {
  test('the typed value stays the source through a swap', async () => {
    await renderApp('/tools');
    await press(/Converter/);
    await press('in–m', 'radio');
    await type('Inches (in)', '1');
    await press('Swap');
    expect(screen.getByLabelText('Meters (m)')).toHaveDisplayValue('0.03');
    expect(screen.getByLabelText('Inches (in)')).toHaveDisplayValue('1');
  });

  test('either field can be typed in, with a button for minus', async () => {
    await renderApp('/tools/converter');
    await press('°F–°C', 'radio');
    await type('Celsius (°C)', '10');
    await press('Change the sign of Celsius (°C)');
    expect(screen.getByLabelText('Fahrenheit (°F)')).toHaveDisplayValue('14.00');
  });

  test("follows the device's locale, and says what is wrong with a number", async () => {
    await renderApp('/tools/converter', { ports: { system: { locale: 'de-DE' } } });
    await type('Inches of mercury (inHg)', '29,92');
    expect(screen.getByLabelText('Hectopascals (hPa)')).toHaveDisplayValue('1013,21');

    await type('Inches of mercury (inHg)', '29.92');
    expect(screen.getByLabelText('Hectopascals (hPa)')).toHaveDisplayValue('');
    expect(screen.getByText(/Use a comma for decimals/)).toBeOnTheScreen();
  });

  test('a custom fuel density must be above zero', async () => {
    await renderApp('/tools/converter');
    await press('Fuel gal–lb', 'radio');
    await press('Custom', 'radio');
    await type('US gallons (US gal)', '10');
    await type('Density (lb per US gallon)', '0');
    expect(screen.getByText('Enter a density above zero.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pounds (lb)')).toHaveDisplayValue('');

    await type('Density (lb per US gallon)', '6.7');
    expect(screen.getByLabelText('Pounds (lb)')).toHaveDisplayValue('67.00');
  });
});

describe('route', () => {
  const openWith = (codes) =>
    renderApp('/tools/route', { seed: (store) => writeSetting(store, draftRouteSetting, codes) });

  test('an unknown code adds nothing and keeps the line', async () => {
    await openWith([]);
    await type('Airport codes', 'kpao zzzz 1c5');
    await press('Add');
    expect(screen.getByText('Airport not found: ZZZZ')).toBeOnTheScreen();
    expect(screen.getByLabelText('Airport codes')).toHaveDisplayValue('kpao zzzz 1c5');
    expect(screen.getByText('No route yet')).toBeOnTheScreen();
  });

  test('credit goes by the distance from the origin, not by the total', async () => {
    await openWith(['KPAO', 'E16', 'KPAO']);
    expect(await screen.findByText(/^Total 67\.\d NM/)).toBeOnTheScreen();
    expect(screen.getByText('33.7 NM from KPAO')).toBeOnTheScreen();
    expect(screen.getByText('Sport: counts, over 25 NM')).toBeOnTheScreen();
    expect(screen.getByText('Private: too short, not over 50 NM')).toBeOnTheScreen();
  });

  test('a route that a removal leaves as A–A cannot be saved', async () => {
    await openWith(['KPAO', 'KSQL', 'KPAO']);
    await press(/Remove stop 2/);
    expect(screen.getByText(/KPAO follows itself/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an airport that has left the list gives no total', async () => {
    await openWith(['KPAO', 'ZZZZ', 'KSQL']);
    expect(await screen.findByText('Airport not found: ZZZZ')).toBeOnTheScreen();
    expect(screen.getByText('Total –')).toBeOnTheScreen();
  });

  test('a route is reordered, saved, opened again, deleted and brought back', async () => {
    const { store } = await openWith(['KPAO', 'KHAF', 'KSQL']);
    await press('Move stop 3, KSQL, earlier');
    await press('Save');
    await press('Clear');
    await press(/^KPAO – KSQL – KHAF/);
    expect(screen.getByText('Total 19.1 NM')).toBeOnTheScreen();
    expect(await readSetting(store, draftRouteSetting)).toEqual(['KPAO', 'KSQL', 'KHAF']);

    await press('Delete KPAO – KSQL – KHAF');
    await screen.findByRole('button', { name: 'Save' });
    await press('Undo');
    expect(await screen.findByText('Saved routes')).toBeOnTheScreen();
  });
});
