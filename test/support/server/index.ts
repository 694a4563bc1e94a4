export * from './fixtures';
export * from './interleave';
export * from './jobs';
export * from './openapi';
export * from './polls';
export * from './requests';
export * from './test-server';
export * from './test-users';
