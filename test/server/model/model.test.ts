import fc from 'fast-check';
import { expect } from 'vitest';

import { START_TIME, test, type TestUser } from '../../support/server';
import { createCircleModel } from './circle-model';
import { buildReciprocalCommands, commandSequence, USER_INDEXES } from './command-arbitraries';
import { createPushModel } from './push-model';
import { runCommand, type Simulation } from './run-command';

const UNREACHABLE_LIMIT = { maxCount: 1_000_000, windowSeconds: 60 };

/** Every sequence begins with all users signed in and mutual. */
const SETUP_COMMANDS = USER_INDEXES.flatMap((userIndex) => [
  { name: 'signIn', userIndex, platform: userIndex % 2 === 0 ? 'ios' : 'android' },
  ...USER_INDEXES.slice(0, userIndex).flatMap((otherIndex) =>
    buildReciprocalCommands(['addLink'], [userIndex, otherIndex]),
  ),
]);

/** Comparing the visible users after the other commands too would double the run time. */
const VISIBILITY_COMMAND_NAMES = ['blockUser', 'unblockUser', 'deleteAccount', 'signIn'];

async function compareCircle({ circles }: Simulation, { id, api }: TestUser) {
  const { ownSession, members } = await api.getCircle();
  expect({ ownSession, members }).toEqual(circles.getCircle(id));
}

async function compareVisibleUsers({ circles, users }: Simulation, { id, api }: TestUser) {
  const blocks = await api.listBlocks();
  const matches = await api.matchPhoneHashes(users.map(({ phoneHash }) => phoneHash));
  expect({
    blockedIds: blocks.map(({ userId }) => userId).sort(),
    matchedIds: matches.map(({ userId }) => userId).sort(),
  }).toEqual(circles.getVisibleUsers(id));
}

async function compareViews(simulation: Simulation, commandName: string) {
  const { users, circles } = simulation;
  const viewers = users.filter(({ id }) => circles.accounts.get(id)?.isSignedIn);
  await Promise.all(viewers.map((viewer) => compareCircle(simulation, viewer)));
  if (VISIBILITY_COMMAND_NAMES.includes(commandName)) {
    await Promise.all(viewers.map((viewer) => compareVisibleUsers(simulation, viewer)));
  }
}

async function createSimulation(server, database): Promise<Simulation> {
  await database.deleteAllRows();
  server.clock.setTime(Date.parse(START_TIME));
  const circles = createCircleModel(server.clock.getTimeMs);
  const pushes = createPushModel(circles, server.clock.getTimeMs);
  const simulation = { server, users: [], circles, pushes };
  for (const command of SETUP_COMMANDS) {
    await runCommand(simulation, command);
  }
  return simulation;
}

test('agrees with the model after every command of a random sequence', async ({
  startServer,
  database,
}) => {
  const server = await startServer({
    limits: { requestsPerUser: UNREACHABLE_LIMIT, codeRequestsPerNumber: UNREACHABLE_LIMIT },
  });

  const property = fc.asyncProperty(commandSequence, async (commands) => {
    const simulation = await createSimulation(server, database);
    for (const command of [...commands, { name: 'runPushJobs', isProviderFailing: false }]) {
      await runCommand(simulation, command);
      await compareViews(simulation, command.name);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 10, unbiased: true });
});
