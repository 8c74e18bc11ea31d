import { computeMenuTop } from './computeMenuTop';

const MENU_HEIGHT = 60;
const PAGE_HEIGHT = 600;

test.each([
  ['below a selection at the top of the page', { y: 0, height: 24 }, 52],
  ['above a selection at the bottom of the page', { y: 570, height: 24 }, 496],
  ['at the middle of a page that is all selected', { y: 0, height: 600 }, 270],
])('puts the menu %s', (_, anchor, expectedTop) => {
  expect(computeMenuTop(anchor, MENU_HEIGHT, PAGE_HEIGHT)).toBe(expectedTop);
});
