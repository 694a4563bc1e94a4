export * from './fixtures';
export * from './polls';
export * from './requests';
export * from './test-server';
export * from './test-users';
