import type { ReportKind, StationReport } from '@checkride/core/contract';
import { formatZulu, HOUR, MINUTE } from '@checkride/core/time';

interface SampleStation {
  at: [lat: number, lon: number];
  metar: string;
  /** `{3}` stands for the day and hour, three hours into the forecast. */
  taf?: string;
}

const STATIONS: Record<string, SampleStation> = {
  KPAO: { at: [37.4611, -122.115], metar: '34011G17KT 10SM FEW040 22/12 A3001' },
  KSJC: {
    at: [37.363, -121.9286],
    metar: '32009KT 10SM FEW035 SCT200 24/11 A3000 RMK AO2 SLP158 T02390111',
    taf: '32010KT P6SM FEW035 FM{6}00 VRB04KT P6SM SCT020 FM{12}00 00000KT P6SM BKN015 FM{18}00 31008KT P6SM SKC',
  },
  KSFO: {
    at: [37.6188, -122.3754],
    metar: '28018G26KT 10SM FEW008 BKN014 17/12 A3002 RMK AO2 SLP166 T01720122 $',
    taf: '28018G26KT P6SM BKN014 FM{4}00 27012KT 5SM BR OVC012 TEMPO {7}/{11} 2SM BR OVC007 FM{15}00 29015KT P6SM FEW015',
  },
  KHAF: { at: [37.5134, -122.5012], metar: 'AUTO 00000KT 1/4SM FG VV002 13/13 A3003 RMK AO2' },
  KMRY: {
    at: [36.587, -121.8428],
    metar: '30007KT 2 1/2SM BR OVC007 14/13 A3003 RMK AO2 CIG 005V009 SLP172 T01390128',
    taf: '30007KT 2SM BR OVC007 FM{3}00 VRB03KT 1/2SM FG VV002 FM{12}00 28006KT 4SM BR BKN012 FM{16}00 29010KT P6SM SCT020',
  },
  KSAC: {
    at: [38.5129, -121.4933],
    metar: 'VRB04KT 10SM CLR 31/09 A2991 RMK AO2 SLP127 T03110094',
    taf: 'VRB04KT P6SM SKC FM{5}00 21010KT P6SM SKC FM{14}00 17006KT P6SM FEW250',
  },
  KTRK: {
    at: [39.32, -120.1396],
    metar: '24012G20KT 200V270 10SM SCT110 29/M01 A3021',
    taf: '24012G20KT P6SM SCT110 FM{7}00 VRB03KT P6SM SKC FM{20}00 23010KT P6SM FEW120',
  },
  KSEA: {
    at: [47.4499, -122.3118],
    metar: '19010KT 5SM -RA BR BKN018 OVC035 12/11 A2978 RMK AO2 SLP091 P0003 T01220106',
    taf: '19010KT 5SM -RA BR BKN018 OVC035 TEMPO {1}/{5} 2SM RA BR OVC009 FM{9}00 21012G20KT P6SM VCSH BKN040',
  },
  KAPA: {
    at: [39.5701, -104.8493],
    metar:
      '15008KT 10SM FEW080 SCT120 32/04 A3012 RMK AO2 LTG DSNT W SLP098 CB DSNT W MOV E T03220039',
    taf: '15008KT P6SM SCT090 FM{3}00 27012G22KT P6SM VCTS BKN080CB PROB30 {4}/{8} VRB25G40KT 2SM TSRA BKN050CB FM{10}00 19008KT P6SM SCT140',
  },
  KICT: {
    at: [37.6499, -97.433],
    metar: '26019G28KT 10SM CLR 27/08 A2974 RMK AO2 PRESFR SLP061 T02720083',
    taf: '26019G28KT P6SM SKC FM{8}00 20012KT P6SM SKC WS015/22045KT FM{16}00 33015G25KT P6SM BKN025',
  },
  KORD: {
    at: [41.9769, -87.9082],
    metar:
      '04014KT 1SM R10L/4500VP6000FT -SN BR OVC008 M02/M03 A2968 RMK AO2 SFC VIS 1 1/2 SLP058 P0002 T10171028',
    taf: '04014KT 1SM -SN BR OVC008 TEMPO {0}/{4} 1/2SM SN FZFG VV004 FM{8}00 35012KT 4SM -SN OVC018 FM{17}00 31010KT P6SM SCT035',
  },
  KDAB: {
    at: [29.1799, -81.058],
    metar: '08009KT 10SM SCT032 30/23 A3006 RMK AO2 SLP178 T03000228',
    taf: '08010KT P6SM SCT032 TEMPO {3}/{6} 3SM TSRA BKN025CB FM{9}00 VRB03KT P6SM FEW025',
  },
};

/** Made-up reports for a dozen airports, in all four flight categories, dated shortly before `now`. */
export function sampleReports(kind: ReportKind, now: number): StationReport[] {
  const last = (step: number) => Math.floor(now / step) * step;
  const issuedAt = kind === 'metar' ? last(20 * MINUTE) - 7 * MINUTE : last(HOUR) - 20 * MINUTE;
  const dayAndHour = (_: string, hours: string) =>
    formatZulu(last(HOUR) + Number(hours) * HOUR, 'DDHH').slice(0, -1);

  return Object.entries(STATIONS).flatMap(
    ([
      icao,
      {
        at: [lat, lon],
        [kind]: body,
      },
    ]) => {
      if (!body) return [];
      const text = kind === 'taf' ? `{0}/{24} ${body}`.replace(/\{(\d+)\}/g, dayAndHour) : body;
      return {
        icao,
        kind,
        raw: `${kind.toUpperCase()} ${icao} ${formatZulu(issuedAt, 'DDHHmm')} ${text}`,
        issuedAt: new Date(issuedAt).toISOString(),
        position: { lat, lon },
      };
    },
  );
}
