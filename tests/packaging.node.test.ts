import { readFileSync } from 'node:fs';

const linesOf = (file) => readFileSync(file, 'utf8').split(/\r?\n/);

test('Prettier skips what a test run writes, without the .gitignore that a package lacks', () => {
  expect(linesOf('.prettierignore')).toEqual(
    expect.arrayContaining(['dist/', '.expo/', '.cache/', 'test-results/']),
  );
});
