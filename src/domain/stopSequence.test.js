import fc from 'fast-check';
import { optimizeStopSequence } from './stopSequence';
import { getTourLength } from './tour';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

function buildMatrix(points) {
  return points.map(([x1, y1]) => points.map(([x2, y2]) => Math.hypot(x1 - x2, y1 - y2)));
}

function addDummyNode(matrix, penalty) {
  const dummyDistances = matrix.map((_, node) => (node === 0 ? 0 : penalty));
  return [...matrix.map((row, node) => [...row, dummyDistances[node]]), [...dummyDistances, 0]];
}

function getOptimalLength(matrix, prefix = [0]) {
  if (prefix.length === matrix.length) return getTourLength(matrix, prefix);
  const remainingNodes = [...matrix.keys()].filter((node) => !prefix.includes(node));
  return Math.min(...remainingNodes.map((node) => getOptimalLength(matrix, [...prefix, node])));
}

function generatePoints({ maxCoordinate, maxLength }) {
  const coordinate = fc.integer({ min: 0, max: maxCoordinate });
  return fc.array(fc.tuple(coordinate, coordinate), { minLength: 4, maxLength, size: 'max' });
}

/** Returns the points of a `size` x `size` grid in scrambled order. */
function buildGridPoints(size) {
  return Array.from({ length: size * size }, (_, index) => {
    const cellIndex = (index * 37) % (size * size);
    return [cellIndex % size, Math.floor(cellIndex / size)];
  });
}

test.each([0, 1, 2, 3])('keeps the order of %i nodes', (nodeCount) => {
  const matrix = buildMatrix(buildGridPoints(2).slice(0, nodeCount));

  expect(optimizeStopSequence(matrix)).toEqual([0, 1, 2].slice(0, nodeCount));
});

test('visits every node once, from node 0, also when many points coincide', () => {
  const property = fc.property(generatePoints({ maxCoordinate: 3, maxLength: 40 }), (points) => {
    const tour = optimizeStopSequence(buildMatrix(points));

    expect(tour[0]).toBe(0);
    expect([...tour].sort((a, b) => a - b)).toEqual([...points.keys()]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('finds the optimum of up to 8 nodes', () => {
  const property = fc.property(generatePoints({ maxCoordinate: 1000, maxLength: 8 }), (points) => {
    const matrix = buildMatrix(points);

    const length = getTourLength(matrix, optimizeStopSequence(matrix));

    expect(length).toBeCloseTo(getOptimalLength(matrix));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('is within 3% of the optimum of a 14 x 14 grid, which is 196', () => {
  const matrix = buildMatrix(buildGridPoints(14));

  expect(getTourLength(matrix, optimizeStopSequence(matrix))).toBeLessThan(196 * 1.03);
});

test('is within 3% of the optimum of a 6 x 6 grid with 10 nodes on each point', () => {
  const matrix = buildMatrix(buildGridPoints(6).flatMap((point) => Array(10).fill(point)));

  expect(getTourLength(matrix, optimizeStopSequence(matrix))).toBeLessThan(36 * 1.03);
});

test.each([1e4, 1e9, 1e12])('solves an open path with a dummy distance of %d', (penalty) => {
  const points = [0, 10, -15, 40, 20, 300].map((x) => [x, 0]);
  const dummyNode = points.length;

  const [, ...nodes] = optimizeStopSequence(addDummyNode(buildMatrix(points), penalty));

  const path = nodes[0] === dummyNode ? nodes.reverse() : nodes;
  expect(path).toEqual([2, 1, 4, 3, 5, dummyNode]);
});

test('returns the same tour for the same matrix', () => {
  const matrix = buildMatrix(buildGridPoints(8));

  expect(optimizeStopSequence(matrix)).toEqual(optimizeStopSequence(matrix));
});

test.each([
  ['an asymmetric', 5, 0],
  ['an infinite', Infinity, Infinity],
  ['a NaN', NaN, NaN],
  ['a negative', -1, -1],
])('rejects %s distance and names its position', (_, distance, reverseDistance) => {
  const matrix = [
    [0, reverseDistance],
    [distance, 0],
  ];

  expect(() => optimizeStopSequence(matrix)).toThrow(`[1][0]=${distance}`);
});
