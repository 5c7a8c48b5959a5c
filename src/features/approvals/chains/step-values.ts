import type { ChainStep, ChainStepView, Person, StepType } from '@/api/schema';
import { formatYuanInput, parseYuan } from '@/lib/money';

export interface StepValues {
  type: StepType;
  person: Person | null;
  /** The typed threshold in yuan. Empty if the step applies to any amount. */
  above: string;
}

export function createStepValues({ type, person, above_fen: aboveFen }: ChainStepView): StepValues {
  return { type, person, above: aboveFen === null ? '' : formatYuanInput(aboveFen) };
}

export function hasInvalidThreshold({ above }: StepValues): boolean {
  return above.trim() !== '' && parseYuan(above) === null;
}

export function readChainStep({ type, person, above }: StepValues): ChainStep {
  return { type, person_id: person?.id ?? null, above_fen: parseYuan(above) };
}
