// Reads one speech case a line from standard input, and writes one verdict a
// line. The formats are in docs/hearing.md.
import { createInterface } from 'node:readline';
import { gradeCase } from '../hearing/gradeCase';

let lineNumber = 0;

createInterface({ input: process.stdin }).on('line', line => {
  lineNumber += 1;
  try {
    if (line.trim()) {
      console.log(JSON.stringify(gradeCase(JSON.parse(line))));
    }
  } catch (error) {
    console.error(`Invalid case on line ${lineNumber}: ${error.message}`);
    process.exit(1);
  }
});
