import { expect, test } from 'vitest';
import { explainReport } from './explainReport.ts';

const last = (raw) => {
  const { text, explanation } = explainReport(raw).at(-1);
  return [text, explanation?.meaning];
};

// Most of these groups are the examples of the Aviation Weather Handbook, 24.4 and 27.3.
test.each(
  Object.entries({
    '22015G25KT': 'Wind from 220° true at 15 kt, gusts 25',
    VRB03KT: 'Wind variable at 3 kt',
    '00000KT': 'Wind calm',
    '180V250': 'Wind varying between 180° and 250° true',
    '1 1/2SM': 'Visibility 1 1/2 SM',
    'R01L/M0600FT': 'Runway 01L visual range less than 600 ft',
    '+TSRA': 'Thunderstorm with heavy rain',
    '-FZRA': 'Light freezing rain',
    SHRA: 'Moderate rain showers',
    VCBLSA: 'Blowing sand in the vicinity',
    BLSN: 'Blowing snow',
    '+FC': 'Tornado or waterspout',
    SCT023TCU: 'Scattered towering cumulus at 2,300 ft AGL',
    VV001: 'Indefinite ceiling, vertical visibility 100 ft',
    CLR: 'Clear at or below 12,000 ft',
    '04/M02': 'Temperature 4 °C, dew point −2 °C',
    A2992: 'Altimeter 29.92 inches of mercury',
    '1112/1212': 'Valid from 12:00Z on the 11th to 12:00Z on the 12th',
    FM030230: 'From 02:30Z on the 3rd',
    'PROB30 0123/0201': '30 percent chance between 23:00Z on the 1st and 01:00Z on the 2nd',
    'WS020/27055KT': 'Wind shear up to 2,000 ft AGL, where the wind is 270° true at 55 kt',
    'AMD LTD TO CLD VIS AND WIND': 'Amendments are limited to clouds, visibility and wind',
    'TIL 221500': 'Until 15:00Z on the 22nd',
  }),
)('%s: %s', (group, meaning) => {
  expect(last(`KOKC 011955Z ${group}`)).toEqual([group, meaning]);
});

test.each(
  Object.entries({
    AO2: 'Automated station with a precipitation discriminator',
    'PK WND 28045/15': 'Peak wind from 280° true at 45 kt, at 15 past the hour',
    'WSHFT 30 FROPA': 'Wind shift at 30 past the hour, as a front passed',
    'TWR VIS 1 1/2': 'Visibility from the tower 1 1/2 SM',
    'VIS 1/2V2': 'Visibility varying between 1/2 and 2 SM',
    'VIS 2 1/2 RWY11': 'Visibility 2 1/2 SM at runway 11',
    'OCNL LTGICCG NW': 'Occasional lightning (in cloud, cloud to ground) northwest',
    TSB0159E30: 'Thunderstorm began at 01:59Z and ended at 30 past the hour',
    RAESNB42: 'Rain ended, snow began at 42 past the hour',
    'TS SE MOV NE': 'Thunderstorm southeast moving northeast',
    'GR 1 3/4': 'Largest hailstones 1 3/4 inches across',
    'CIG 005V010': 'Ceiling varying between 500 ft and 1,000 ft',
    'FG SCT000': 'Fog hiding the sky: scattered at the surface',
    'BKN014 V OVC': 'Cloud layer at 1,400 ft varying between broken and overcast',
    'ACSL SW-W': 'Altocumulus standing lenticular southwest through west',
    SLP982: 'Sea-level pressure 998.2 millibars',
    SLP132: 'Sea-level pressure 1013.2 millibars',
    T00261015: 'Temperature 2.6 °C, dew point −1.5 °C',
    P0000: 'A trace of precipitation since the last hourly report',
    '70125': '1.25 inches of precipitation in the last 24 hours',
    '21021': 'Lowest temperature of the last 6 hours −2.1 °C',
    '58033': 'Pressure down 3.3 millibars in 3 hours',
    TSNO: 'The lightning detector is not working',
    $: 'The automated station needs maintenance',
  }),
)('the remark %s: %s', (group, meaning) => {
  expect(last(`KOKC 011955Z RMK ${group}`)).toEqual([group, meaning]);
});

test.each([
  ['a US remark abroad', 'MMMX 011955Z RMK 60105'],
  ['free text', 'KOKC 011955Z RMK BIRDS'],
  ['a time in a closing note', 'TAF KXYZ 011955Z 0120/0220 P6SM SKC LIMITED METWATCH 0204'],
])('%s gets no invented meaning', (_, raw) => {
  expect(explainReport(raw).at(-1).explanation).toBeNull();
});

test('a station whose code spells weather is still a station', () => {
  expect(explainReport('SASA 011955Z')[0].explanation.meaning).toBe('Station SASA');
});

test.each([
  ['KOKC 011955Z 22015KT', 'Observed'],
  ['KOKC 011955Z AUTO 10SM', 'Observed'],
  ['KOKC 011955Z COR 22015KT', 'Observed'],
  ['KOKC 011955Z 0120/0218 22015KT', 'Issued'],
])('the time in %s is when it was %s', (raw, verb) => {
  expect(explainReport(raw)[1].explanation.meaning).toBe(`${verb} at 19:55Z on the 1st`);
});
