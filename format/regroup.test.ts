import { regroup } from './regroup';

const edit = (marked) => ({ text: marked.replace('|', ''), caret: marked.indexOf('|') });

test.each([
  ['3,000,000', '3,5|000,000', '35|,000,000'],
  ['3,000,000', '3,000,0000|', '30,000,000|'],
  ['3,000,000', '3,0|0,000', '30|0,000'],
  ['3,000,000', '|,000,000', '|000,000'],
  ['000,000', '4|000,000', '4|,000,000'],
  ['3,000,000', '3|000,000', '3|,000,000'],
  ['300', '3000|', '3,000|'],
])('%s edited to %s shows as %s', (before, after, shown) =>
  expect(regroup(before, edit(after))).toEqual(edit(shown)),
);

test.each([
  ['3,000,000', '3,5000,000|'],
  ['3', '3,|'],
  ['3,', '3,5|'],
  ['300', '300만|'],
])('%j changed to %j is left as it is', (before, after) =>
  expect(regroup(before, edit(after))).toBeNull(),
);
