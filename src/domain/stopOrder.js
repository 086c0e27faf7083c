import { getBuildingKey } from './addresses';
import { getDistanceM } from './geo';
import { optimizeStopSequence } from './stopSequence';
import { hasCoordinates, isOpenTask } from './tasks';

/** Groups the tasks of one building into a stop: `{key, tasks, lat, lng}`. */
function groupIntoStops(tasks) {
  const tasksByBuilding = new Map();
  for (const task of tasks) {
    const key = getBuildingKey(task.address) || task.id;
    tasksByBuilding.set(key, [...(tasksByBuilding.get(key) ?? []), task]);
  }
  return [...tasksByBuilding].map(([key, stopTasks]) => {
    const { lat = null, lng = null } = stopTasks.find(hasCoordinates) ?? {};
    return { key, tasks: stopTasks, lat, lng };
  });
}

function buildDistanceMatrix(points) {
  const matrix = points.map(() => new Array(points.length).fill(0));
  for (let row = 0; row < points.length; row += 1) {
    for (let column = 0; column < row; column += 1) {
      matrix[row][column] = matrix[column][row] = getDistanceM(points[row], points[column]);
    }
  }
  return matrix;
}

/**
 * Returns `stops` as a short open path from `position`, or with a free start when it is null.
 * Node 0 is a dummy that closes the tour. Its edge to `position` is the only cheap one, so the
 * tour leaves through `position`; its other edges are equal, so the last stop is free.
 */
function findOpenPath(stops, position) {
  const points = position ? [position, ...stops] : stops;
  const distances = buildDistanceMatrix(points);
  const penaltyM = position ? 4 * Math.max(...distances[0]) + 1 : 0;
  const dummyDistances = points.map((_point, index) => (index === 0 ? 0 : penaltyM));
  const matrix = [
    [0, ...dummyDistances],
    ...distances.map((row, index) => [dummyDistances[index], ...row]),
  ];

  const path = optimizeStopSequence(matrix)
    .slice(1)
    .map((nodeIndex) => points[nodeIndex - 1]);
  if (path.at(-1) === position) path.reverse();
  return path.filter((point) => point !== position);
}

function getPathLengthM(points) {
  return points
    .slice(1)
    .reduce((lengthM, point, index) => lengthM + getDistanceM(points[index], point), 0);
}

/** Orders `tasks` from `position`. Tasks of one building stay together; unlocated stops go last. */
export function planStopOrder(tasks, position) {
  const stops = groupIntoStops(tasks);
  const path = findOpenPath(stops.filter(hasCoordinates), position);
  const orderedStops = [...path, ...stops.filter((stop) => !hasCoordinates(stop))];
  return {
    taskIds: orderedStops.flatMap((stop) => stop.tasks.map((task) => task.id)),
    stopCount: stops.length,
    distanceM: getPathLengthM(position ? [position, ...path] : path),
  };
}

/** Returns the index with the smallest detour. The first stop, where the agent is going, stays first. */
function findInsertionIndex(stops, newStop) {
  if (!hasCoordinates(newStop)) return stops.length;

  let best = { index: Math.min(1, stops.length), detourM: Infinity };
  stops.forEach((previous, index) => {
    if (!hasCoordinates(previous)) return;
    const next = stops[index + 1];
    const onwardM =
      next && hasCoordinates(next) ? getDistanceM(newStop, next) - getDistanceM(previous, next) : 0;
    const detourM = getDistanceM(previous, newStop) + onwardM;
    if (detourM < best.detourM) best = { index: index + 1, detourM };
  });
  return best.index;
}

/** Returns the ids of `openTasks`: those in `stopOrder` as they were, and the others inserted. */
export function insertNewStops(stopOrder, openTasks) {
  const orderedIds = new Set(stopOrder);
  const newTasks = openTasks.filter((task) => !orderedIds.has(task.id));
  const knownTasks = sortByStopOrder(openTasks, stopOrder).filter(({ id }) => orderedIds.has(id));
  const stops = groupIntoStops(knownTasks);

  for (const newStop of groupIntoStops(newTasks)) {
    const sameStop = stops.find((stop) => stop.key === newStop.key);
    if (sameStop) sameStop.tasks.push(...newStop.tasks);
    else stops.splice(findInsertionIndex(stops, newStop), 0, newStop);
  }
  return stops.flatMap((stop) => stop.tasks.map((task) => task.id));
}

/** Returns the ids of `openTasks` with `taskId` first, followed by the other parcels of its building. */
export function moveStopToFront(openTasks, taskId) {
  const stop = groupIntoStops(openTasks).find(({ tasks }) => tasks.some(({ id }) => id === taskId));
  const laterTasks = [...(stop?.tasks ?? []), ...openTasks];
  return [...new Set([taskId, ...laterTasks.map(({ id }) => id)])];
}

/** Sorts open tasks first, by `stopOrder`; every other task keeps its position in `tasks`. */
export function sortByStopOrder(tasks, stopOrder) {
  const indexById = new Map(stopOrder.map((taskId, index) => [taskId, index]));
  const getIndex = (task) => indexById.get(task.id) ?? stopOrder.length;
  return [
    ...tasks.filter(isOpenTask).sort((first, second) => getIndex(first) - getIndex(second)),
    ...tasks.filter((task) => !isOpenTask(task)),
  ];
}
