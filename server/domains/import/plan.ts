import type { Day } from '@kayoeru/contract/time';
import type { Db } from '../../core/database';
import { type Directory, UnknownSchool } from './directory';
import { type Findings, type Place, messageOf } from './findings';
import type { Changes } from './repository';

/** An import while it is worked out. Its `changes` are written only if no file has a problem. */
export interface Plan {
  db: Db;
  today: Day;
  skipUnknownSchools: boolean;
  directory: Directory;
  problems: Findings;
  notes: Findings;
  /** In the order in which they must be written. */
  changes: Changes[];
}

export function isSkipped(plan: Plan, failure: unknown): boolean {
  return plan.skipUnknownSchools && failure instanceof UnknownSchool;
}

export function reportFailure(plan: Plan, place: Place, failure: unknown): void {
  if (isSkipped(plan, failure)) plan.notes.add(place, `Skipped. ${messageOf(failure)}`);
  else plan.problems.add(place, messageOf(failure));
}
