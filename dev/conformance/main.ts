import { BadValue } from '../../functions/src/ops/catalog/cells';
import { OpsError } from '../../functions/src/ops/terminal';
import { conformanceReport } from './report';

try {
  const [xmlFolder, dosesFile] = process.argv.slice(2);
  if (!xmlFolder || !dosesFile) {
    throw new OpsError('Usage: npm run -s conformance -- XML_FOLDER DOSES_CSV');
  }
  const { verdicts, totals, disagreements } = conformanceReport(xmlFolder, dosesFile);
  console.log([...verdicts, ...totals].join('\n'));
  for (const disagreement of disagreements) console.error(disagreement);
} catch (error) {
  console.error(error instanceof OpsError || error instanceof BadValue ? error.message : error);
  process.exitCode = 1;
}
