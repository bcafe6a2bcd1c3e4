import { pick } from '../../random/index.ts';
import { cfr, figure, round } from '../../worksheet/index.ts';
import { expectChoice, type Examination, type Posed } from './posing.ts';
import { vfrMinimums, type Situation } from './vfrMinimums.ts';

const SPORT_VISIBILITY = { sm: 3, source: cfr('61.315(c)(12)') };

// None lies on a boundary, and each leaves a ceiling of over 1,000 ft in a surface area.
const PLACES: Pick<Situation, 'airspace' | 'aboveGroundFt'>[] = [
  { airspace: 'B', aboveGroundFt: 3000 },
  { airspace: 'C', aboveGroundFt: 2000 },
  { airspace: 'D', aboveGroundFt: 1500 },
  { airspace: 'E', aboveGroundFt: 1500 },
  { airspace: 'E', aboveGroundFt: 2500 },
  { airspace: 'G', aboveGroundFt: 600 },
  { airspace: 'G', aboveGroundFt: 1000 },
];
const VISIBILITIES_SM = [2, 2, 4, 6, 8];
const BELOW_CLOUD_FT = [200, 300, 700, 900];

const CHOICES = {
  legal: 'Yes',
  visibility: 'No, only the visibility is too low',
  cloud: 'No, only the cloud is too close',
  both: 'No, on both counts',
};

export function askLegalWeather({ scenario, certificate, random }: Examination): Posed {
  const isSport = certificate === 'sport';
  const { airspace, aboveGroundFt } = pick(PLACES, random);
  const altitudeFt = round(scenario.route.to.elevationFt / 100) * 100 + aboveGroundFt;
  const night = !isSport && random() < 0.3;
  const visibilitySm = pick(VISIBILITIES_SM, random);
  const belowCloudFt = pick(BELOW_CLOUD_FT, random);

  const minimums = vfrMinimums({ airspace, altitudeFt, aboveGroundFt, night });
  const neededSm = Math.max(minimums.visibilitySm, isSport ? SPORT_VISIBILITY.sm : 0);
  const tooHazy = visibilitySm < neededSm;
  const tooClose = belowCloudFt < minimums.belowCloudFt;
  const whenHazy = tooClose ? 'both' : 'visibility';
  const whenClear = tooClose ? 'cloud' : 'legal';

  const when = night ? 'at night' : 'by day';
  const cloudRule =
    minimums.belowCloudFt === 0
      ? 'clear of clouds'
      : `${figure(minimums.belowCloudFt)} ft below clouds`;
  return {
    prompt: `Suppose you meet this weather ${when} in Class ${airspace}. Is it legal basic VFR for a ${certificate} pilot?`,
    given: [
      {
        label: 'Where',
        text: `${figure(altitudeFt)} ft MSL and ${figure(aboveGroundFt)} ft above open country, away from any traffic pattern, with any clearance or radio contact that you need`,
      },
      { label: 'Flight visibility', text: `${visibilitySm} SM` },
      { label: 'Cloud', text: `A flat overcast ${belowCloudFt} ft above you` },
    ],
    expected: expectChoice(CHOICES, tooHazy ? whenHazy : whenClear),
    working: [
      {
        label: `Class ${airspace} at this height, ${when}`,
        text: `${minimums.visibilitySm} SM and ${cloudRule}`,
      },
      ...(isSport
        ? [{ label: 'A sport pilot', text: `At least ${SPORT_VISIBILITY.sm} SM in any airspace` }]
        : []),
      { label: 'Visibility', text: `${visibilitySm} SM is ${tooHazy ? 'too low' : 'enough'}` },
      { label: 'Cloud', text: `${belowCloudFt} ft below is ${tooClose ? 'too close' : 'enough'}` },
    ],
    sources: [cfr('91.155(a)'), ...(isSport ? [SPORT_VISIBILITY.source] : [])],
    topic: `VFR weather minimums visibility clouds Class ${airspace} 91.155`,
  };
}
