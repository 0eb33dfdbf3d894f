import type { UnitSystem } from './settings';
import { formatNumber } from './text';

const CENTIMETERS_PER_INCH = 2.54;
const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_PER_POUND = 16;

function formatEstimate(value: number, precision: number, unit: string): string {
  return `≈ ${formatNumber(Math.round(value / precision) * precision)} ${unit}`;
}

export function formatLength(lengthCm: number, units: UnitSystem): string {
  if (units === 'metric') return formatEstimate(lengthCm, lengthCm < 10 ? 0.1 : 1, 'cm');
  const inches = lengthCm / CENTIMETERS_PER_INCH;
  if (inches < 0.1) return 'under 0.1 in';
  return formatEstimate(inches, inches < 10 ? 0.1 : 0.5, 'in');
}

function formatGrams(grams: number): string {
  if (grams < 1) return 'under 1 g';
  if (grams < 100) return formatEstimate(grams, 1, 'g');
  return formatEstimate(grams, grams < 1000 ? 10 : 50, 'g');
}

function formatOunces(ounces: number): string {
  if (ounces < 0.1) return 'under 0.1 oz';
  // Rounding before the split prevents "0 lb 16 oz".
  const roundedOunces = Math.round(ounces);
  const pounds = Math.floor(roundedOunces / OUNCES_PER_POUND);
  const remainingOunces = roundedOunces % OUNCES_PER_POUND;
  if (pounds === 0) return formatEstimate(ounces, ounces < 4 ? 0.1 : 1, 'oz');
  return remainingOunces === 0 ? `≈ ${pounds} lb` : `≈ ${pounds} lb ${remainingOunces} oz`;
}

export function formatWeight(weightG: number, units: UnitSystem): string {
  return units === 'metric' ? formatGrams(weightG) : formatOunces(weightG / GRAMS_PER_OUNCE);
}

/** Screen readers pronounce "≈" as "almost equal to". */
export function formatSpokenEstimate(estimate: string): string {
  return estimate.replace('≈', 'about');
}
