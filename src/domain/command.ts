import type { ArrestCase } from './arrest-case';
import type { Result } from './result';

export interface CommandContext {
  nowMs: number;
  createId: () => string;
}

/**
 * A pure state transition. It returns a new case in which every unchanged event and alert keeps
 * its identity, or a user-facing message and no change.
 */
export type CaseCommand = (arrestCase: ArrestCase, context: CommandContext) => Result<ArrestCase>;
