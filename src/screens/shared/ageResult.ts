import type { Result } from 'src/components/ui/ResultCard';
import type { GestationalAge } from 'src/domain/progress';
import { formatAge, formatSpokenAge } from 'src/domain/progressText';

export function createAgeResult(label: string, age: GestationalAge | null): Result | null {
  return age && { label, value: formatAge(age), spokenValue: formatSpokenAge(age) };
}
