import { getInitial } from './initial';

it.each([
  ['Elizabeth Bennet', 'E'],
  ['Mr. Darcy', 'D'],
  ['Prince Andrew', 'A'],
  ['孫悟空', '孫'],
])('gives %s the initial %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
