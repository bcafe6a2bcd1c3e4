import { expect, test } from '@jest/globals';
import { refreshWeather } from '#store/weather/refreshWeather.ts';
import { renderApp } from '#testing/renderApp.tsx';
import { HOUR } from '@checkride/core/time';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createSampleWeatherService } from '../../../../dev/standins/createSampleWeatherService.ts';

const clock = { now: () => Date.parse('2027-03-12T18:05Z') };
const samples = createSampleWeatherService(clock);
const cachePaloAlto = (store) =>
  refreshWeather(store, samples, { code: 'KPAO', lat: 37.4611, lon: -122.115 });
const open = (link, ports = {}, seed = undefined) =>
  renderApp(link, { ports: { clock, weather: samples, ...ports }, seed });
const answering = (result) => ({ fetchReports: async () => result });

test('a search opens an airport, which is then listed as recent', async () => {
  await open('/weather');
  const box = await screen.findByLabelText('Find an airport');
  await fireEvent.changeText(box, 'qqqq');
  expect(await screen.findByText('Airport not found')).toBeOnTheScreen();

  await fireEvent.changeText(box, 'half moon');
  await userEvent.press(await screen.findByRole('button', { name: /KHAF/ }));
  expect(await screen.findByText('200 ft AGL')).toBeOnTheScreen();
  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
  expect(screen.getByText('No TAF issued')).toBeOnTheScreen();
  expect(screen.getByText('127.275')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('tab', { name: 'Weather' }));
  expect(await screen.findByRole('button', { name: /KHAF.*LIFR/ })).toBeOnTheScreen();
  expect(screen.getByText('Sample, not real weather')).toBeOnTheScreen();
});

test('the airport screen weighs crosswind and thin air, and explains a group', async () => {
  await open('/weather/KTRK');
  const runway = within(await screen.findByLabelText('Runway 20'));
  expect(await runway.findByText('Right crosswind 10 kt, gusts 17')).toBeOnTheScreen();
  expect(runway.getByText('Over 12 kt demonstrated')).toBeOnTheScreen();
  expect(screen.getByText('Pressure altitude').parent).toHaveTextContent(/5,610 ft/);
  expect(screen.getByText('Density altitude').parent).toHaveTextContent(/8,4\d0 ft/);

  await userEvent.press(screen.getByRole('button', { name: '29/M01' }));
  expect(screen.getByText('Temperature 29 °C, dew point −1 °C')).toBeOnTheScreen();
});

test('a field without a station shows the nearest report and its distance', async () => {
  await open('/weather/s50');
  expect(await screen.findByText('Nearest METAR: KSEA, 8.1 NM away')).toBeOnTheScreen();
  expect(screen.getByText('TEMPO 19:00Z–23:00Z').parent).toHaveTextContent(/IFR$/);
});

test('the cache shows while a refresh is under way', async () => {
  const slow = Promise.withResolvers();
  await open('/weather/KPAO', { weather: answering(slow.promise) }, cachePaloAlto);
  expect(await screen.findByText('340° true at 11 kt, gusts 17')).toBeOnTheScreen();
  expect(screen.getByLabelText('Refreshing')).toBeOnTheScreen();

  slow.resolve({ outcome: 'unreachable' });
  expect(await screen.findByText('No connection — data from 18:05Z')).toBeOnTheScreen();
});

test('a server error falls back to the cache, and pulling down tries again', async () => {
  const weather = answering({ outcome: 'server-error' });
  await open('/weather/KPAO', { weather }, cachePaloAlto);
  expect(await screen.findByText('Server error — data from 18:05Z')).toBeOnTheScreen();
  expect(screen.getByText('Sample, not real weather')).toBeOnTheScreen();

  weather.fetchReports = samples.fetchReports;
  const [scroller] = screen.container.queryAll((view) => Boolean(view.props.refreshControl));
  await act(async () => scroller.props.refreshControl.props.onRefresh());
  await waitFor(() => expect(screen.queryByLabelText('Refreshing')).toBeNull());
  expect(screen.queryByText(/Server error/)).toBeNull();
});

test('offline with nothing cached it asks to connect, and loads once connected', async () => {
  const listeners = new Set();
  let online = false;
  const network = {
    isOnline: () => online,
    subscribe: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  await open('/weather/KPAO', { network });
  expect(await screen.findByText('Connect to load weather')).toBeOnTheScreen();
  expect(screen.getByText('2,441 × 70 ft, asphalt')).toBeOnTheScreen();
  expect(screen.queryByText('No TAF issued')).toBeNull();

  online = true;
  await act(async () => listeners.forEach((listener) => listener()));
  expect(await screen.findByText('No TAF issued')).toBeOnTheScreen();
});

test('a server that has no feed yet does not pass for "No TAF issued"', async () => {
  const answer = { reports: [], unavailable: ['metar', 'taf'] };
  await open('/weather/KSFO', { weather: answering({ outcome: 'loaded', answer }) });
  expect(await screen.findByText('TAFs are unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('No TAF issued')).toBeNull();
});

test('a link to an unknown code says so', async () => {
  await open('/weather/QQQQ');
  expect(await screen.findByText('Airport not found')).toBeOnTheScreen();
});

test('a report is seen to be old as soon as the phone wakes', async () => {
  let now = clock.now();
  AppState.addEventListener.mockClear();
  const ports = { clock: { now: () => now }, weather: answering({ outcome: 'unreachable' }) };
  await open('/weather/KPAO', ports, cachePaloAlto);
  await screen.findByText('340° true at 11 kt, gusts 17');
  expect(screen.queryByText('Stale')).toBeNull();

  now += 9 * HOUR;
  await act(async () => {
    for (const [, onChange] of [...AppState.addEventListener.mock.calls]) onChange('active');
  });
  expect(screen.getAllByText('Stale')).not.toHaveLength(0);
});
