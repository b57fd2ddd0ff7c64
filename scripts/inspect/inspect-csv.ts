import { exitWithError } from '../command-line';
import { readCsvFile } from './read-csv-file';

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  exitWithError('Usage: npm run inspect:csv -- FILE');
}
console.log(JSON.stringify(readCsvFile(filePath), null, 2));
