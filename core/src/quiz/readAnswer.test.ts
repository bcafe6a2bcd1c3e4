import { describe, expect, it } from 'vitest';
import { readAnswer, saysTheSame } from './readAnswer.ts';

describe('reading an answer', () => {
  it.each([
    ['1,320 lb', '1320 pounds'],
    ['70 KIAS', '70kts'],
    ['148', '148 KIAS'],
    ['24.0 US gal', '24 gallons'],
    ['240 °F', '240 degrees Fahrenheit'],
    ['+4.0 g', '4G'],
    ['55 to 60 KIAS', '55–60 knots'],
    ['Two', '2'],
    ['.5 in', '0.50 inches'],
    ['¼ tank', '1/4 tank'],
    ['About 30 minutes', '30 min'],
    ['The left wing.', 'left  WING'],
  ])('takes %j and %j for the same', (a, b) => {
    expect(saysTheSame(readAnswer(a), readAnswer(b))).toBe(true);
  });

  it.each([
    ['+2.0 g', '−2.0 g'],
    ['<3 SM', '3 SM'],
    ['50 lb', '50 RPM'],
    ['1.46 gal', '146 gal'],
    ['75 °F', '75 °C'],
    ['Class A', 'Class B'],
    ['A', 'B'],
    ['+', '-'],
    ['?', '!'],
    ['Left up, right down', 'Left down, right up'],
  ])('tells %j from %j', (a, b) => {
    expect(saysTheSame(readAnswer(a), readAnswer(b))).toBe(false);
  });

  it.each([
    ['148 KIAS', 'speed'],
    ['120 mph', 'speed'],
    ['240 °F', 'temperature'],
    ['Flaps 10°', 'angle'],
    ['7700', 'number'],
    ['No, never', 'yes-no'],
    ['In the left wing', 'words'],
  ])('takes %j for a %s', (answer, kind) => {
    expect(readAnswer(answer).kind).toBe(kind);
  });
});
