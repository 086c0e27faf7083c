import { findSameAddressTasks, getBulkRejection, sharesConsigneeOrAddress } from './bulkDelivery';

function buildTask(id, overrides) {
  const address = 'Floor 3, Orion Tech Park, Domlur';
  const consigneeName = `Consignee ${id}`;
  return {
    id,
    runSheetId: 'A',
    type: 'DELIVERY',
    status: 'PENDING',
    address,
    consigneeName,
    ...overrides,
  };
}

function buildTasks(taskCount) {
  return Array.from({ length: taskCount }, (_value, index) => buildTask(index));
}

test.each([
  [{ status: 'PENDING_VERIFY' }, 'NOT_PENDING_DELIVERY'],
  [{ type: 'FORWARD_PICKUP' }, 'NOT_PENDING_DELIVERY'],
  [{ runSheetId: 'B' }, 'OTHER_RUN_SHEET'],
  [{}, null],
])('answers the task %j with %s', (overrides, rejection) => {
  expect(getBulkRejection([buildTask(0)], buildTask(1, overrides))).toBe(rejection);
});

test('rejects the 51st task', () => {
  expect(getBulkRejection(buildTasks(50), buildTask(50))).toBe('LIMIT_REACHED');
});

test.each([
  ['floor 12 orion tech park. DOMLUR', 2],
  ['5th Floor, Orion Tech Park, Domlur', 2],
  ['Flat No. B-204, Orion Tech Park, Domlur', 2],
  ['Floor 3, Vega Tech Park, Domlur', 1],
])('with a parcel for "%s", finds %i at the address', (address, taskCount) => {
  const tasks = [buildTask(0), buildTask(1, { address })];

  expect(findSameAddressTasks(tasks[0], tasks)).toHaveLength(taskCount);
});

test('does not take two houses of one street as one address', () => {
  const tasks = ['14, 5th Cross', '15, 5th Cross'].map((address, id) => buildTask(id, { address }));

  expect(findSameAddressTasks(tasks[0], tasks)).toEqual([tasks[0]]);
});

test('selects at most 50 parcels of one address', () => {
  const tasks = buildTasks(60);

  expect(findSameAddressTasks(tasks[0], tasks)).toHaveLength(50);
});

test.each([
  [{ address: '8, Wind Tunnel Road' }, false],
  [{ address: '8, Wind Tunnel Road', consigneeName: 'consignee 0' }, true],
])('with a second task %j, a selection is related: %s', (overrides, isRelated) => {
  expect(sharesConsigneeOrAddress([buildTask(0), buildTask(1, overrides)])).toBe(isRelated);
});
