import { hashPhoneNumber, resolvePhoneNumber, type Region } from '@awake-now/protocol';

import type { LocalDatabase } from '../../../platform/database-provider';
import type { HashedNumber } from '../address-book/address-book';
import { splitIntoBatches } from '../split-into-batches';
import type { TimeSlicer } from '../time-slicer';
import {
  buildDeleteNumbersStatement,
  buildInsertNumbersStatement,
  buildMatchTimeStatement,
  readNumberRows,
  type NumberRow,
} from './number-table';

const WRITE_BATCH_SIZE = 500;

/**
 * Stores each saved number's hash, which is most of the cost of a sync, and the time of the
 * server's last answer for it.
 */
export class NumberCache {
  private readonly rowsBySavedNumber = new Map<string, NumberRow>();
  private readonly matchTimesByPhoneHash = new Map<string, number | null>();
  private isLoaded = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly slicer: TimeSlicer,
    private readonly account: { region: Region; pepper: string },
  ) {}

  getHashedNumber(savedNumber: string): HashedNumber | undefined {
    return this.rowsBySavedNumber.get(savedNumber);
  }

  /** Returns null if the server has never answered for `phoneHash`. */
  getMatchTimeMs(phoneHash: string): number | null {
    return this.matchTimesByPhoneHash.get(phoneHash) ?? null;
  }

  /** Reads the table, unless an earlier call has. */
  async loadNumbers(): Promise<void> {
    if (!this.isLoaded) {
      await this.slicer.visitItems(await readNumberRows(this.database), (row) => this.addRow(row));
      this.isLoaded = true;
    }
  }

  /** Makes the cache hold exactly those of `savedNumbers` that can be normalized. */
  async replaceNumbers(
    savedNumbers: ReadonlySet<string>,
    reportProgress: (fraction: number) => void,
  ): Promise<void> {
    const newNumbers = await this.slicer.filterItems(
      [...savedNumbers],
      (savedNumber) => !this.rowsBySavedNumber.has(savedNumber),
    );
    const batches = splitIntoBatches(newNumbers, WRITE_BATCH_SIZE);
    for (const [batchIndex, batch] of batches.entries()) {
      await this.insertNumbers(batch);
      reportProgress((batchIndex + 1) / batches.length);
    }
    await this.deleteOtherNumbers(savedNumbers);
  }

  async recordMatchTime(phoneHashes: string[], matchedAtMs: number): Promise<void> {
    await this.database.runTransaction([buildMatchTimeStatement(phoneHashes, matchedAtMs)]);
    phoneHashes
      .filter((phoneHash) => this.matchTimesByPhoneHash.has(phoneHash))
      .forEach((phoneHash) => this.matchTimesByPhoneHash.set(phoneHash, matchedAtMs));
  }

  async clearNumbers(): Promise<void> {
    await this.database.runTransaction([{ sql: 'DELETE FROM number_cache' }]);
    this.unloadNumbers();
  }

  private unloadNumbers(): void {
    this.rowsBySavedNumber.clear();
    this.matchTimesByPhoneHash.clear();
    this.isLoaded = false;
  }

  private addRow(row: NumberRow): void {
    this.rowsBySavedNumber.set(row.savedNumber, row);
    this.matchTimesByPhoneHash.set(row.phoneHash, row.matchedAtMs);
  }

  /** A rejected number is not stored, so that later numbering metadata can accept it. */
  private async insertNumbers(savedNumbers: string[]): Promise<void> {
    const rows: NumberRow[] = [];
    await this.slicer.visitItems(savedNumbers, (savedNumber) => {
      const resolvedNumber = resolvePhoneNumber(savedNumber, this.account.region);
      if (resolvedNumber) {
        const phoneHash = hashPhoneNumber(this.account.pepper, resolvedNumber.phoneNumber);
        const matchedAtMs = this.getMatchTimeMs(phoneHash);
        rows.push({ savedNumber, dialNumber: resolvedNumber.dialNumber, phoneHash, matchedAtMs });
      }
    });
    if (rows.length > 0) {
      await this.database.runTransaction([buildInsertNumbersStatement(rows)]);
      rows.forEach((row) => this.addRow(row));
    }
  }

  private async deleteOtherNumbers(savedNumbers: ReadonlySet<string>): Promise<void> {
    const removedNumbers = await this.slicer.filterItems(
      [...this.rowsBySavedNumber.keys()],
      (savedNumber) => !savedNumbers.has(savedNumber),
    );
    for (const batch of splitIntoBatches(removedNumbers, WRITE_BATCH_SIZE)) {
      await this.database.runTransaction([buildDeleteNumbersStatement(batch)]);
      // Another saved number may have the same hash; reloading keeps only such match times.
      this.unloadNumbers();
    }
    await this.loadNumbers();
  }
}
