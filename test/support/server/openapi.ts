import type { TestServer } from './test-server';

/** Returns the OpenAPI operations, each with a `route` such as `PUT /blocks/{userId}`. */
export async function listOperations({ app }: TestServer) {
  await app.ready();
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      ...operation,
    })),
  );
}
