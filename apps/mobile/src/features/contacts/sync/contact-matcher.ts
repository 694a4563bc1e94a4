import { LIMITS, MS_PER_DAY, MS_PER_SECOND } from '@awake-now/protocol';

import { AppError } from '../../../errors/app-error';
import type { Person } from '../contact-directory';
import { splitIntoBatches } from '../split-into-batches';
import type { ProgressListener, SyncDependencies, SyncMode } from './sync-dependencies';

const MIN_REMATCH_AGE_MS = 30 * MS_PER_SECOND;
const DEFAULT_RETRY_AFTER_SECONDS = 3600;

/**
 * Decides which phone hashes to send, and stores the answers. Each hash has its own match time,
 * so an interrupted sync resumes without spending the daily hash budget twice.
 */
export class ContactMatcher {
  private readonly rematchingPhoneHashes = new Set<string>();
  private rateLimitEndMs = 0;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** New and invited numbers go first, in their own requests, where a rate limit is least likely. */
  async matchNumbers(
    phoneHashes: string[],
    mode: SyncMode,
    reportProgress: ProgressListener,
  ): Promise<void> {
    const { clock, contactCache, numberCache, slicer } = this.dependencies;
    const isRateLimited = clock.getTimeMs() < this.rateLimitEndMs;
    const priorityHashes: string[] = [];
    const refreshHashes: string[] = [];
    await slicer.visitItems(phoneHashes, (phoneHash) => {
      const isNew = numberCache.getMatchTimeMs(phoneHash) === null;
      if (isNew || contactCache.hasPendingInvite(phoneHash)) {
        priorityHashes.push(phoneHash);
      } else if (mode === 'full' || (!isRateLimited && this.isMatchDue(phoneHash, MS_PER_DAY))) {
        refreshHashes.push(phoneHash);
      }
    });
    const batches = [priorityHashes, refreshHashes].flatMap(splitIntoRequests);
    for (const [batchIndex, batch] of batches.entries()) {
      await this.matchBatch(batch);
      reportProgress((batchIndex + 1) / batches.length);
    }
  }

  async rematchPeople(people: readonly Person[]): Promise<void> {
    const unmatchedHashes = people.flatMap((person) =>
      person.matches.length === 0 ? person.phoneHashes : [],
    );
    const phoneHashes = [...new Set(unmatchedHashes)].filter(
      (phoneHash) =>
        !this.rematchingPhoneHashes.has(phoneHash) &&
        this.isMatchDue(phoneHash, MIN_REMATCH_AGE_MS),
    );
    phoneHashes.forEach((phoneHash) => this.rematchingPhoneHashes.add(phoneHash));
    try {
      for (const batch of splitIntoRequests(phoneHashes)) {
        await this.matchBatch(batch);
      }
    } finally {
      phoneHashes.forEach((phoneHash) => this.rematchingPhoneHashes.delete(phoneHash));
    }
  }

  /** The absolute difference covers a match time that was recorded while the clock was ahead. */
  private isMatchDue(phoneHash: string, intervalMs: number): boolean {
    const { clock, numberCache } = this.dependencies;
    const matchTimeMs = numberCache.getMatchTimeMs(phoneHash);
    return matchTimeMs === null || Math.abs(clock.getTimeMs() - matchTimeMs) >= intervalMs;
  }

  private async matchBatch(phoneHashes: string[]): Promise<void> {
    const { clock, contactCache, numberCache } = this.dependencies;
    const earlierUserIds = phoneHashes.map((phoneHash) => contactCache.getUserId(phoneHash));
    const userIds = await this.requestUserIds(phoneHashes);
    // An answer that was recorded during the request is newer than this response.
    const answeredHashes = phoneHashes.filter(
      (phoneHash, index) => contactCache.getUserId(phoneHash) === earlierUserIds[index],
    );
    await contactCache.setUserIds(
      new Map(answeredHashes.map((phoneHash) => [phoneHash, userIds.get(phoneHash) ?? null])),
    );
    await numberCache.recordMatchTime(phoneHashes, clock.getTimeMs());
  }

  private async requestUserIds(phoneHashes: string[]): Promise<Map<string, string>> {
    const { clock, matchPhoneHashes } = this.dependencies;
    try {
      const matches = await matchPhoneHashes(phoneHashes);
      return new Map(matches.map(({ phoneHash, userId }) => [phoneHash, userId]));
    } catch (error) {
      if (error instanceof AppError && error.errorCode === 'rate_limited') {
        const retryAfterSeconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
        this.rateLimitEndMs = clock.getTimeMs() + retryAfterSeconds * MS_PER_SECOND;
      }
      throw error;
    }
  }
}

function splitIntoRequests(phoneHashes: string[]): string[][] {
  return splitIntoBatches(phoneHashes, LIMITS.maxPhoneHashesPerRequest);
}
