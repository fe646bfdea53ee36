import { spawnSync } from 'node:child_process';

const runGrader = lines =>
  spawnSync(process.execPath, ['-r', 'esbuild-register', 'dev/cli/grade.js'], {
    input: lines.join('\n'),
    encoding: 'utf8',
  });

const formatCase = heard =>
  JSON.stringify({ mode: 'alphabet', item: { letter: 'Q' }, heard });

test('the grader writes one verdict for each case, in order', () => {
  const { stdout } = runGrader([formatCase('Quebec'), '', formatCase('Papa')]);
  expect(stdout).toBe('{"correct":true}\n{"correct":false}\n');
});

test('the grader names the line of an invalid case', () => {
  expect(runGrader([formatCase('Quebec'), '{"mode":"morse"}'])).toMatchObject({
    status: 1,
    stderr: 'Invalid case on line 2: Unknown mode: morse\n',
  });
});
