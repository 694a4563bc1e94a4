import { defineStatement } from '../../database/prepared-statement';

/** Finds the other users among `hexPhoneHmacs`, except those who have blocked `userId`. */
export const matchPhoneHmacsStatement = defineStatement<
  { userId: string; hexPhoneHmacs: string[] },
  { inputIndex: number; userId: string }
>(
  'match_phone_hmacs',
  // `LIMIT` forces one index lookup per input. For a plain join, the planner may scan all users.
  `SELECT input.ordinality::integer - 1 AS "inputIndex", users.id AS "userId"
   FROM unnest(:hexPhoneHmacs::text[]) WITH ORDINALITY AS input (hex_phone_hmac)
   CROSS JOIN LATERAL (
     SELECT id FROM users WHERE phone_hmac = decode(input.hex_phone_hmac, 'hex') LIMIT 1
   ) AS users
   WHERE users.id <> :userId
     AND users.id NOT IN (
       SELECT blocker_id FROM blocks WHERE blocked_user_id = :userId AND NOT is_deferred
     )`,
);
