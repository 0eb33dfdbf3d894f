import type { UnitSystem } from 'src/domain/settings';
import { formatLength, formatSpokenEstimate, formatWeight } from 'src/domain/units';

import type { WeekContent, WeekSize } from './types';

export interface Measurement {
  label: string;
  value: string;
  spokenValue: string;
}

export const LENGTH_BASIS_LABELS: Record<WeekSize['lengthBasis'], string> = {
  crownRump: 'Head to bottom',
  crownHeel: 'Head to heel',
};

/** The words before sizeObject: "About as long as an". */
export function formatComparison({ size }: WeekContent): string {
  if (!size) return 'The earliest days';
  return `About as ${size.comparison === 'length' ? 'long' : 'heavy'} as ${size.article}`;
}

function createMeasurement(label: string, value: string): Measurement {
  return { label, value, spokenValue: formatSpokenEstimate(value) };
}

export function getMeasurements(
  size: WeekSize,
  units: UnitSystem,
): [length: Measurement, weight: Measurement] {
  return [
    createMeasurement('Length', formatLength(size.lengthCm, units)),
    createMeasurement('Weight', formatWeight(size.weightG, units)),
  ];
}
