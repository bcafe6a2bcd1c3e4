import { roundDownToStep } from '../../plot/scales.ts';
import { linePath } from '../../plot/shapes.ts';
import { html, type Html } from '../../print/index.ts';
import { figure, round } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { PHASE_NAMES } from './loadingWorksheet.ts';
import { breaksLimit, PHASES, weighLoad, type Load, type Phase } from './weighLoad.ts';

export const ENVELOPE_CHART_SIZE = { width: 320, height: 260 };
const PLOT = { left: 44, right: 312, top: 40, bottom: 220 };

interface ChartStyle {
  fontFamily: string;
  text: string;
  grid: string;
  envelope: string;
  outside: string;
}

/** The ramp and takeoff points nearly coincide, so one is a ring around the other. */
const MARKS: Record<Phase, (x: number, y: number, color: string) => Html> = {
  ramp: (x, y, color) =>
    html`<circle cx="${x}" cy="${y}" r="7" fill="none" stroke="${color}" stroke-width="1.5" />`,
  takeoff: (x, y, color) => html`<circle cx="${x}" cy="${y}" r="3.5" fill="${color}" />`,
  landing: (x, y, color) => html`<path d="M${x} ${y + 5}l-5 -8h10z" fill="${color}" />`,
};

/** An axis that holds every value with room to spare, in a few round steps. */
function axisAround(values: number[], from: number, to: number) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const step = roundDownToStep((most - least) / 3);
  const [min, max] = [least - step / 2, most + step / 2];
  const first = Math.ceil(min / step);
  return {
    ticks: Array.from({ length: Math.floor(max / step) - first + 1 }, (_, i) => (first + i) * step),
    place: (value: number) => round(from + ((value - min) / (max - min)) * (to - from), 1),
  };
}

/** The CG envelope with the flight's three points, as SVG for both the screen and the page. */
export function envelopeChart(aircraft: TripAircraft, load: Load, style: ChartStyle): Html {
  const { envelope } = aircraft.loading.limits;
  const weighing = weighLoad(aircraft, load);
  const flight = PHASES.map((phase) => weighing[phase]);
  // Left open at the bottom: the lightest corner is where the published line ends, not a limit.
  const outline = [
    ...envelope.map(({ weightLb, forwardIn }) => ({ weightLb, armIn: forwardIn })),
    ...envelope.map(({ weightLb, aftIn }) => ({ weightLb, armIn: aftIn })).reverse(),
  ];

  const shown = [...outline, ...flight];
  const x = axisAround(
    shown.map(({ armIn }) => armIn),
    PLOT.left,
    PLOT.right,
  );
  const y = axisAround(
    shown.map(({ weightLb }) => weightLb),
    PLOT.bottom,
    PLOT.top,
  );
  const pathOf = (points: typeof outline) =>
    linePath(points.map(({ armIn, weightLb }) => ({ x: x.place(armIn), y: y.place(weightLb) })));
  const label = (text: string, left: number, baseline: number, anchor: string) =>
    html`<text
      x="${left}"
      y="${baseline}"
      text-anchor="${anchor}"
      font-size="11"
      font-family="${style.fontFamily}"
      fill="${style.text}"
      >${text}</text
    >`;
  const grid = [
    ...x.ticks.map((tick) => `M${x.place(tick)} ${PLOT.top}V${PLOT.bottom}`),
    ...y.ticks.map((tick) => `M${PLOT.left} ${y.place(tick)}H${PLOT.right}`),
  ];
  const { forwardIn, aftIn, weightLb: lightestLb } = envelope[0];
  const downFrom = (armIn: number) => `M${x.place(armIn)} ${y.place(lightestLb)}V${PLOT.bottom}`;
  const { width, height } = ENVELOPE_CHART_SIZE;

  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <path d="${grid.join('')}" stroke="${style.grid}" stroke-width="0.5" stroke-opacity="0.5" />
    <path
      d="${pathOf(outline)}"
      fill="${style.envelope}"
      fill-opacity="0.12"
      stroke="${style.envelope}"
      stroke-width="2"
      stroke-linejoin="round"
    />
    <path d="${downFrom(aftIn)}" stroke="${style.envelope}" stroke-width="2" />
    <path
      d="${downFrom(forwardIn)}"
      stroke="${style.envelope}"
      stroke-width="2"
      stroke-dasharray="2 3"
    />
    ${x.ticks.map((tick) => label(figure(tick), x.place(tick), PLOT.bottom + 15, 'middle'))}
    ${y.ticks.map((tick) => label(figure(tick), PLOT.left - 6, y.place(tick) + 4, 'end'))}
    ${label('CG, inches', (PLOT.left + PLOT.right) / 2, height - 6, 'middle')}
    ${label('lb', PLOT.left - 6, PLOT.top - 10, 'end')}
    <path d="${pathOf(flight)}" fill="none" stroke="${style.text}" />
    ${PHASES.map((phase, index) => {
      const point = weighing[phase];
      const legendX = PLOT.left + 20 + index * 84;
      return [
        MARKS[phase](
          x.place(point.armIn),
          y.place(point.weightLb),
          breaksLimit(point) ? style.outside : style.text,
        ),
        MARKS[phase](legendX, 14, style.text),
        label(PHASE_NAMES[phase], legendX + 12, 18, 'start'),
      ];
    })}
  </svg>`;
}
