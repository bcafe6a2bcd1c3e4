import { densityAltitudeFt, pressureAltitudeFt } from '../../atmosphere/index.ts';
import { figure, round, roundUp, term, type Line } from '../../worksheet/index.ts';
import { standardTempC } from '../standardTempC.ts';
import type { RunwayConditions } from './RunwayConditions.ts';

/** The slope of the exact formula near a standard day, which makes it workable on paper. */
const FEET_PER_DEGREE = 120;

interface FieldAir {
  pressureFt: number;
  densityFt: number;
  /** By the rule of thumb, which reads a little high on a hot day. */
  densityEstimateFt: number;
  working: Line[];
}

export function fieldAir(
  field: Pick<RunwayConditions, 'elevationFt' | 'altimeterInHg' | 'tempC'>,
): FieldAir {
  const { elevationFt, altimeterInHg, tempC } = field;
  const pressureFt = roundUp(pressureAltitudeFt(field));
  const densityFt = roundUp(densityAltitudeFt({ pressureAltitudeFt: pressureFt, tempC }) / 10) * 10;
  const standardC = round(standardTempC(pressureFt), 1);
  const densityEstimateFt = round(pressureFt + FEET_PER_DEGREE * (tempC - standardC));

  return {
    pressureFt,
    densityFt,
    densityEstimateFt,
    working: [
      {
        label: 'Pressure altitude',
        text: `${figure(elevationFt)} + (29.92 − ${figure(altimeterInHg, 2)}) × 1,000 = ${figure(pressureFt)} ft`,
      },
      {
        label: 'Density altitude by flight computer',
        text: `${figure(tempC)} °C at ${figure(pressureFt)} ft gives ${figure(densityFt)} ft`,
      },
      {
        label: `By rule of thumb, where standard is ${figure(standardC)} °C`,
        text: `${figure(pressureFt)} + ${FEET_PER_DEGREE} × (${figure(tempC)} ${term(-standardC)}) = ${figure(densityEstimateFt)} ft`,
      },
    ],
  };
}
