import { startThrowawayServer } from '../../../dev/server/throwaway-server';

const { urls, stop } = await startThrowawayServer();

// The IPC channel also closes if the test process dies, so the database is dropped in either case.
process.once('disconnect', stop);
process.once('SIGINT', () => process.disconnect());
process.send?.({ urls });
