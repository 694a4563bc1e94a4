import type { FriendState } from '../seed-account';

export const FRIENDS_NOT_AWAKE: Record<string, FriendState> = {
  'Bea Lindqvist': 'mutual',
  'Carmen Ruiz': 'mutual',
};

export const FRIENDS: Record<string, FriendState> = {
  'Maya Okafor': 4,
  Ruth: 38,
  ...FRIENDS_NOT_AWAKE,
  'Priya Nair': 'waiting',
};

const LONG_GIVEN_NAMES = [
  'Alexandra-Marguerite',
  'Bernadette',
  'María Guadalupe',
  'Oluwadamilola',
  'Wilhelmina',
];
const LONG_FAMILY_NAMES = [
  'Featherstonehaugh',
  'Fernández de Córdoba',
  'Montgomery-Whitfield',
  'Papadopoulou (Tuesday swimming)',
  'van der Westhuizen',
];

/** A full circle, of which the first member is up. */
export const FRIENDS_WITH_LONG_NAMES: Record<string, FriendState> = Object.fromEntries(
  LONG_GIVEN_NAMES.flatMap((givenName) =>
    LONG_FAMILY_NAMES.map((familyName) => `${givenName} ${familyName}`),
  ).map((name, index) => [name, index === 0 ? 12 : 'mutual']),
);
