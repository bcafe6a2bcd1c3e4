import { RADIANS_PER_DEGREE as RADIANS } from '../../units/index.ts';

// An applicant who answers from nothing but a question's own words, with the rules and limits by
// heart and none of the app's code. Each solver gives every answer that a sound method leads to.

const numbersIn = (text: string) =>
  [...text.replaceAll('−', '-').matchAll(/-?\d[\d,]*(?:\.\d+)?/g)].map(([n]) =>
    Number(n.replaceAll(',', '')),
  );
const textOf = ({ given }, label: string) =>
  given.find((line) => line.label.startsWith(label)).text;
const figuresOf = (question, label: string) => numbersIn(textOf(question, label));
const choose = ({ expected }, wording: string) =>
  expected.choices.findIndex((choice) => choice.endsWith(wording));

function metarOf(question) {
  const [, dir, kt, minus, temp, altimeter] =
    / (\d{3})(\d\d)KT .* (M?)(\d\d)\/M?\d\d A(\d{4})$/.exec(textOf(question, 'Practice weather'));
  return { dir: +dir, kt: +kt, tempC: minus ? -temp : +temp, inHg: altimeter / 100 };
}

function runwaysOf(question) {
  const { dir, kt } = metarOf(question);
  return [...textOf(question, 'True headings').matchAll(/(Runway \d+) is (\d+)/g)].map(
    ([, name, heading]) => ({
      name,
      head: kt * Math.cos((dir - heading) * RADIANS),
      cross: Math.abs(kt * Math.sin((dir - heading) * RADIANS)),
    }),
  );
}

const NIGHT_ONLY = /secondary battery|ammeter|overhead panel|position light|landing light/;
const OPTIONAL =
  /bezel|vertical speed|attitude|turn coordinator|clock|autopilot|carburetor temp|EGT/;

export const solvers = {
  loading(question) {
    const [emptyLb, emptyMoment] = figuresOf(question, 'Sample airplane');
    const [pilot, passenger, bags] = figuresOf(question, 'Aboard');
    const [seatArm, fuelArm, bagArm] = figuresOf(question, 'Arms');
    const [gallons] = numbersIn(question.prompt);
    // With and without the taxi fuel.
    return [gallons, gallons - 0.6].map((gal) => {
      const weight = emptyLb + pilot + passenger + bags + gal * 6;
      const cg =
        (emptyMoment + (pilot + passenger) * seatArm + bags * bagArm + gal * 6 * fuelArm) / weight;
      if (weight > 1320) return choose(question, 'too heavy');
      const inside = cg <= 136.86 && cg >= 132.06 + ((weight - 1050) * 2.4) / 270;
      return choose(question, inside ? 'within both' : 'the CG is out');
    });
  },

  mostFuel(question) {
    const dryLb = figuresOf(question, 'Aboard').reduce(
      (a, b) => a + b,
      figuresOf(question, 'Sample airplane')[0],
    );
    return [1320, 1324].map((limit) => Math.min(24, Math.floor(((limit - dryLb) / 6) * 10) / 10));
  },

  fuelNeeded(question) {
    const [nm, kt, gph] = figuresOf(question, 'Cruise');
    return [
      figuresOf(question, 'Start')[0] + figuresOf(question, 'Climb')[0] + (nm / kt + 0.5) * gph,
    ];
  },

  runway: (question) => [
    choose(question, runwaysOf(question).sort((a, b) => b.head - a.head)[0].name),
  ],

  crosswind(question) {
    const [{ cross }] = runwaysOf(question);
    return [cross, Math.round(cross), Math.ceil(cross)];
  },

  densityAltitude(question) {
    const { tempC, inHg } = metarOf(question);
    const pressureFt = figuresOf(question, 'Elevation')[0] + (29.92 - inHg) * 1000;
    const standardK = 288.15 - 0.0019812 * pressureFt;
    return [
      pressureFt + 120 * (tempC - (15 - pressureFt / 500)),
      pressureFt + (standardK / 0.0019812) * (1 - (standardK / (tempC + 273.15)) ** 0.234969),
    ];
  },

  takeoff(question) {
    const [pressureFt, tempC, headKt] = figuresOf(question, 'Conditions');
    const along = ([a, b], [atA, atB], x) =>
      b === undefined ? atA : atA + ((atB - atA) * (x - a)) / (b - a);
    const temperatures = question.table.columns.slice(1).flatMap(numbersIn);
    const rows = question.table.rows.map(({ cells }) =>
      cells.map((cell) => numbersIn(cell).at(-1)),
    );
    const calmFt = along(
      rows.map(([feet]) => feet),
      rows.map((row) => along(temperatures, row.slice(1), tempC)),
      pressureFt,
    );
    return [headKt / 7, Math.floor(headKt / 7)].map((steps) => calmFt * (1 - steps / 10));
  },

  legalWeather(question) {
    const { prompt } = question;
    const [, aboveGroundFt] = figuresOf(question, 'Where');
    const lowInG = /by day in Class G/.test(prompt) && aboveGroundFt <= 1200;
    const hazy =
      figuresOf(question, 'Flight visibility')[0] < (lowInG && /private/.test(prompt) ? 1 : 3);
    const close = !lowInG && !/Class B/.test(prompt) && figuresOf(question, 'Cloud')[0] < 500;
    return [
      choose(
        question,
        ['Yes', 'too low', 'too close', 'both counts'][Number(hazy) + 2 * Number(close)],
      ),
    ];
  },

  inoperative(question) {
    if (OPTIONAL.test(question.prompt)) return [choose(question, 'and at night')];
    return [choose(question, NIGHT_ONLY.test(question.prompt) ? 'day only' : 'Neither')];
  },

  inspection(question) {
    const [done, flight] = question.prompt.match(/\w{3} \d+, \d{4}/g).map((date) => new Date(date));
    const months = /transponder/.test(question.prompt) ? 24 : 12;
    const last = new Date(done.getFullYear(), done.getMonth() + months + 1, 0);
    const [, month, day, year] = last.toDateString().split(' ');
    return [
      choose(question, `${last < flight ? 'ran out on' : 'Yes, through'} ${month} ${day}, ${year}`),
    ];
  },
};
