import { expect, test } from 'vitest';

import { buildSession } from '../../../../../test/support/services/service-fixture';
import { groupMembers } from './named-members';

function buildMember(displayName, overrides = {}) {
  return {
    userId: displayName,
    isMutual: true,
    session: null,
    contact: { displayName },
    ...overrides,
  };
}

test('orders awake members by newest session', () => {
  const earlier = buildMember('Anne', { session: buildSession('a', '02:00', '04:00') });
  const later = buildMember('Ruth', { session: buildSession('b', '03:00', '03:30') });

  expect(groupMembers([earlier, later]).awake).toEqual([later, earlier]);
});

test('orders the other members alphabetically, ignoring accents', () => {
  const [bea, elodie, fran] = ['bea', 'Élodie', 'Fran'].map((name) => buildMember(name));

  expect(groupMembers([fran, elodie, bea]).notAwake).toEqual([bea, elodie, fran]);
});

test('puts a member who is not in the address book last', () => {
  const unnamed = buildMember('Anne', { contact: undefined });
  const zoe = buildMember('Zoe');

  expect(groupMembers([unnamed, zoe]).notAwake).toEqual([zoe, unnamed]);
});

test('lists a member who is not mutual only as waiting', () => {
  const priya = buildMember('Priya', { isMutual: false });

  expect(groupMembers([priya])).toEqual({ awake: [], notAwake: [], waiting: [priya] });
});
