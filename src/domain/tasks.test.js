import { createTaskSearch, getNavigationUrl } from './tasks';

const TASK = { awb: 'DS48201734', consigneeName: 'Meera Nair', address: '14, 5th Cross & Main' };

test.each([
  ['ds4820 1734', 1],
  ['nair CROSS', 1],
  ['', 1],
  ['nair domlur', 0],
  ['.*', 0],
])('the search "%s" finds %i task', (query, taskCount) => {
  expect(createTaskSearch([TASK])(query)).toHaveLength(taskCount);
});

test.each([
  [{ lat: 12.97, lng: 77.64 }, 'geo:12.97,77.64?q=12.97,77.64'],
  [{ lat: null, lng: null }, 'geo:0,0?q=14%2C%205th%20Cross%20%26%20Main'],
  [{ address: '' }, null],
])('links the task %j to %s', (overrides, url) => {
  expect(getNavigationUrl({ ...TASK, ...overrides })).toBe(url);
});
