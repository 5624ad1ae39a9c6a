export type FieldProblems = Record<string, string>;

/** A refusal that the user can act on. `fields` places each cause at its form field. */
export class RuleError extends Error {
  readonly fields: FieldProblems;

  constructor(problem: string | FieldProblems) {
    super(typeof problem === 'string' ? problem : Object.values(problem).join('. '));
    this.name = 'RuleError';
    this.fields = typeof problem === 'string' ? {} : problem;
  }
}

export const messageOf = (error: unknown): string =>
  typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);

/** Also reads a `RuleError` after the store has flattened it. */
export const fieldProblemsOf = (error: unknown): FieldProblems =>
  (error as Partial<RuleError> | undefined)?.fields ?? {};
