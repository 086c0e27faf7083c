import { insertNewStops, moveStopToFront, planStopOrder } from './stopOrder';

function buildPoint(kmNorth) {
  return { lat: 12 + kmNorth / 111.195, lng: 77 };
}

function buildTask(id, kmNorth, address = `${id} Main Road`) {
  const point = kmNorth === null ? { lat: null, lng: null } : buildPoint(kmNorth);
  return { id, status: 'PENDING', address, ...point };
}

test.each([
  [0, ['A', 'B', 'C']],
  [10, ['C', 'B', 'A']],
])('from %i km, starts at the near end and does not return', (kmNorth, taskIds) => {
  const tasks = [buildTask('B', 5), buildTask('C', 9), buildTask('A', 1)];

  const plan = planStopOrder(tasks, buildPoint(kmNorth));

  expect(plan).toMatchObject({ taskIds, distanceM: expect.closeTo(9000, -1) });
});

test('orders the stops without a position', () => {
  const { taskIds } = planStopOrder(
    [buildTask('B', 5), buildTask('C', 9), buildTask('A', 1)],
    null,
  );

  expect(taskIds[1]).toBe('B');
});

test('keeps the parcels of one building together, even one without coordinates', () => {
  const tasks = [
    buildTask('A', 1, 'Floor 1, Orion Park'),
    buildTask('B', 2),
    buildTask('C', null, 'Floor 2, Orion Park'),
  ];

  expect(planStopOrder(tasks, buildPoint(0)).taskIds).toEqual(['A', 'C', 'B']);
});

test('puts tasks without coordinates last', () => {
  const tasks = [buildTask('A', null), buildTask('B', 2)];

  expect(planStopOrder(tasks, buildPoint(0)).taskIds).toEqual(['B', 'A']);
});

test.each([[buildPoint(0)], [null]])('plans an empty day from %j', (position) => {
  expect(planStopOrder([], position)).toEqual({ taskIds: [], stopCount: 0, distanceM: 0 });
});

test('inserts a new stop without displacing the next one', () => {
  const tasks = [buildTask('A', 5), buildTask('B', 9), buildTask('NEW', 1)];

  expect(insertNewStops(['A', 'B'], tasks)[0]).toBe('A');
});

test('inserts a new parcel beside the others of its building', () => {
  const tasks = [
    buildTask('A', 1, 'Floor 1, Orion Park'),
    buildTask('B', 2),
    buildTask('NEW', null, 'Floor 2, Orion Park'),
  ];

  expect(insertNewStops(['A', 'B'], tasks)).toEqual(['A', 'NEW', 'B']);
});

test('moves the other parcels of a building with the next stop', () => {
  const tasks = [
    buildTask('A', 1),
    buildTask('B', 2, 'Floor 1, Orion Park'),
    buildTask('C', 2, 'Floor 2, Orion Park'),
  ];

  expect(moveStopToFront(tasks, 'C')).toEqual(['C', 'B', 'A']);
});
