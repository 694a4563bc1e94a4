import { DURATION_OPTIONS_MINUTES } from '@awake-now/protocol';
import fc from 'fast-check';

import { UTC_OFFSET_MINUTES } from './push-model';

export const USER_INDEXES = [0, 1, 2, 3];

/** After these, the retry of each new push delivery is due. */
const FAILED_ATTEMPT_COMMANDS = [
  { name: 'runPushJobs', isProviderFailing: true },
  { name: 'advanceClock', stepSeconds: 30 },
];

const userIndex = fc.constantFrom(...USER_INDEXES);
const userPair = fc.shuffledSubarray(USER_INDEXES, { minLength: 2, maxLength: 2 });

function generateCommand(name: string, parameters = {}) {
  return fc.record(parameters).map((values) => [{ name, ...values }]);
}

function generatePairCommand(name: string) {
  return userPair.map(([userIndex, targetIndex]) => [{ name, userIndex, targetIndex }]);
}

/** Returns each of the commands `names`, first from one user to the other and then in reverse. */
export function buildReciprocalCommands(names: string[], [firstIndex, secondIndex]: number[]) {
  return names.flatMap((name) => [
    { name, userIndex: firstIndex, targetIndex: secondIndex },
    { name, userIndex: secondIndex, targetIndex: firstIndex },
  ]);
}

/** Independent commands would rarely produce a counter-block or make a pair mutual again. */
function generateReciprocalCommands(...names: string[]) {
  return userPair.map((indexes) => buildReciprocalCommands(names, indexes));
}

const startCommand = generateCommand('startSession', {
  userIndex,
  durationMinutes: fc.constantFrom(...DURATION_OPTIONS_MINUTES),
  tapOffsetMinutes: fc.constantFrom(0, -20, 5),
});

// The window is relative to the clock, so that its boundaries fall within sessions.
const quietHoursCommand = generateCommand('setQuietHours', {
  userIndex,
  isEnabled: fc.constantFrom(true, true, false),
  timeZone: fc.constantFrom(...Object.keys(UTC_OFFSET_MINUTES)),
  startOffsetMinutes: fc.constantFrom(0, -30, 1, 10),
  lengthMinutes: fc.constantFrom(30, 60, 1400),
});

/** Independent commands would rarely remove a link while a push delivery over it is pending. */
const removalBeforePushCommands = fc
  .record({ userIndexes: userPair, isRemovedBySender: fc.boolean(), isRetry: fc.boolean() })
  .map(({ userIndexes, isRemovedBySender, isRetry }) => {
    const [senderIndex] = userIndexes;
    const [senderRemoval, recipientRemoval] = buildReciprocalCommands(['removeLink'], userIndexes);
    return [
      ...buildReciprocalCommands(['addLink'], userIndexes),
      { name: 'endSession', userIndex: senderIndex },
      { name: 'startSession', userIndex: senderIndex, durationMinutes: 30, tapOffsetMinutes: 0 },
      ...(isRetry ? FAILED_ATTEMPT_COMMANDS : []),
      isRemovedBySender ? senderRemoval : recipientRemoval,
      { name: 'runPushJobs', isProviderFailing: false },
    ];
  });

const WEIGHTED_COMMANDS = [
  [10, startCommand],
  [2, generateCommand('endSession', { userIndex })],
  [3, quietHoursCommand],
  [2, generatePairCommand('addLink')],
  [3, generatePairCommand('removeLink')],
  [3, removalBeforePushCommands],
  [1, generatePairCommand('blockUser')],
  [1, generatePairCommand('unblockUser')],
  [4, generateReciprocalCommands('addLink')],
  [2, generateReciprocalCommands('blockUser', 'unblockUser', 'addLink')],
  [
    4,
    generateCommand('signIn', {
      userIndex,
      platform: fc.constantFrom('ios', 'android', 'ios', null),
    }),
  ],
  [1, generateCommand('signOut', { userIndex })],
  [1, generateCommand('deleteAccount', { userIndex })],
  [
    6,
    generateCommand('advanceClock', { stepSeconds: fc.constantFrom(29, 30, 60, 600, 1800, 5400) }),
  ],
  [7, generateCommand('runPushJobs', { isProviderFailing: fc.boolean() })],
  [1, generateCommand('runExpiryJob')],
] as const;

export const commandSequence = fc
  .array(fc.oneof(...WEIGHTED_COMMANDS.map(([weight, arbitrary]) => ({ weight, arbitrary }))), {
    maxLength: 50,
    size: 'max',
  })
  .map((commandGroups) => commandGroups.flat());
