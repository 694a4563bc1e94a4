import { defineStatement } from '../../database/prepared-statement';

/** Finds the other users among `phoneHmacs`, except those who have blocked `userId`. */
export const matchPhoneHmacsStatement = defineStatement<
  { userId: string; phoneHmacs: Buffer[] },
  { inputIndex: number; userId: string }
>(
  'match_phone_hmacs',
  `SELECT input.ordinality::integer - 1 AS "inputIndex", users.id AS "userId"
   FROM unnest(:phoneHmacs::bytea[]) WITH ORDINALITY AS input (phone_hmac)
   JOIN users USING (phone_hmac)
   WHERE users.id <> :userId
     AND users.id NOT IN (
       SELECT blocker_id FROM blocks WHERE blocked_user_id = :userId AND NOT is_deferred
     )`,
);
