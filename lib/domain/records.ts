import type { z } from 'zod';
import { RuleError, type FieldProblems } from './ruleError';
import { aircraftSchema, type Aircraft } from './schemas/aircraft';
import { credentialSchema, type Credential } from './schemas/credential';
import { employmentSchema, type Employment } from './schemas/employment';
import { noteSchema, type Note } from './schemas/note';
import { profileSchema, type Profile } from './schemas/profile';
import { signOffSchema, type SignOff } from './schemas/signOff';
import { taskSchema, type Task } from './schemas/task';
import { workSessionSchema, type WorkSession } from './schemas/workSession';
import type { Entity } from './vocabulary';

export type { Aircraft, Credential, Employment, Note, Profile, SignOff, Task, WorkSession };

export interface Records {
  profile: Profile;
  aircraft: Aircraft;
  task: Task;
  workSession: WorkSession;
  signOff: SignOff;
  credential: Credential;
  employment: Employment;
  note: Note;
}

export type AnyRecord = Records[Entity];

/** The fields to change. Those left out keep their value, and `undefined` clears one. */
export type Edit<E extends Entity> = Partial<Records[E]> & { id: string };

// Functions, so that a schema is built when its entity is first checked and not at launch.
const SCHEMAS: { [E in Entity]: () => z.ZodType<Records[E]> } = {
  profile: () => profileSchema,
  aircraft: () => aircraftSchema,
  task: () => taskSchema,
  workSession: () => workSessionSchema,
  signOff: () => signOffSchema,
  credential: () => credentialSchema,
  employment: () => employmentSchema,
  note: () => noteSchema,
};

/** Builds an entity's schema ahead of its first use. */
export const prepareSchema = (entity: Entity): unknown => SCHEMAS[entity]().safeParse({});

/** Checks a record against its one schema, and throws a `RuleError` with each field's first problem. */
export function checkRecord<E extends Entity>(entity: E, candidate: unknown): Records[E] {
  const result = SCHEMAS[entity]().safeParse(candidate);
  if (result.success) return result.data;
  const problems: FieldProblems = {};
  for (const issue of result.error.issues) problems[String(issue.path[0] ?? entity)] ??= issue.message;
  throw new RuleError(problems);
}
