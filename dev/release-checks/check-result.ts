import { isDeepStrictEqual } from 'node:util';

export interface CheckResult {
  description: string;
  /** Empty if the check passed. */
  violations: string[];
}

export function checkEquality(
  description: string,
  actual: unknown,
  expected: unknown,
): CheckResult {
  const violation = `expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`;
  return { description, violations: isDeepStrictEqual(actual, expected) ? [] : [violation] };
}
