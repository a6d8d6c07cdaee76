import { goalAbove } from './goals';

test.each([
  [0, 1e6],
  [2_999_999.999999994, 5e6],
  [30e6, 50e6],
  [50e6, 100e6],
  [149e6, 150e6],
])('the goal above %d is %d', (amount, goal) => expect(goalAbove(amount)).toBe(goal));
