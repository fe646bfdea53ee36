import fs from 'node:fs';
import path from 'node:path';

export const resolvePath = projectPath =>
  path.join(__dirname, '../..', projectPath);

export const readSource = projectPath =>
  fs.readFileSync(resolvePath(projectPath), 'utf8');

/** Returns the first capture group of each match of `pattern`. */
export const findCaptures = (source, pattern) =>
  [...source.matchAll(pattern)].map(match => match[1]);
