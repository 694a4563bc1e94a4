import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../errors/api-error';

/** Validates one part of a request. The error names the first invalid parameter, not its value. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'request' }) =>
  (input) => {
    const result = schema.safeParse(input, { error: describeIssue });
    const [issue] = result.error?.issues ?? [];
    if (!issue) {
      return { value: result.data };
    }
    const parameterName = z.core.toDotPath(issue.path) || httpPart;
    return { error: new ApiError('invalid_request', `${parameterName} ${issue.message}`) };
  };

/** Applies where the schema defines no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return 'is required';
  }
  switch (issue.code) {
    case 'invalid_type':
      return `must be of type ${issue.expected}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'invalid_format':
      return `must be a valid ${issue.format}`;
    case 'too_big':
      return `has ${describeSize(issue.input)}; the maximum is ${issue.maximum}`;
    case 'too_small':
      return `has ${describeSize(issue.input)}; the minimum is ${issue.minimum}`;
    default:
      return 'is invalid';
  }
}

function describeSize(input: unknown): string {
  if (typeof input === 'string') {
    return `${Array.from(input).length} characters`;
  }
  return Array.isArray(input) ? `${input.length} items` : 'an out-of-range value';
}
