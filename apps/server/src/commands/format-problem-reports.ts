import type { StoredProblemReport } from '../features/problem-reports/problem-report-queries';
import { formatUtcDate } from '../utc-date';

/** The characters that can start an escape sequence, move the cursor or reorder a line. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Returns text that is safe to print in a terminal, whatever the reports' fields contain. */
export function formatProblemReports(reports: StoredProblemReport[]): string {
  return reports.length === 0 ? 'No problem reports.' : reports.map(formatReport).join('\n\n');
}

function formatReport(report: StoredProblemReport): string {
  const noteLines = report.note === '' ? [] : report.note.split(/\r?\n/);
  return [
    `${formatUtcDate(report.createdOn)}  ${report.id}`,
    `  App version:  ${report.appVersion}`,
    `  OS version:   ${report.osVersion}`,
    `  Device model: ${report.deviceModel}`,
    `  Error codes:  ${report.errorCodes.join(', ') || 'none'}`,
    // The prefix keeps a line of the note from imitating the start of another report.
    ...noteLines.map((line) => `  > ${line}`),
  ]
    .map(escapeControlCharacters)
    .join('\n');
}

function escapeControlCharacters(line: string): string {
  return line.replace(
    CONTROL_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
