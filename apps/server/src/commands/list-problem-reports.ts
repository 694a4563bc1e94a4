import { listProblemReports } from '../features/problem-reports/problem-report-queries';
import { formatProblemReports } from './format-problem-reports';
import { queryDatabase } from './query-database';
import { runCommand } from './run-command';

await runCommand(async () => formatProblemReports(await queryDatabase(listProblemReports)));
