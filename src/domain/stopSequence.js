// The file extension lets Node load this module without a bundler, as the benchmark does.
import { Tour } from './tour.js';

const MAX_MOVED_SEGMENT_LENGTH = 3;
const MAX_PERTURBED_SEGMENT_LENGTH = 30;
const PERTURBATION_COUNT = 1000;
const MIN_NODE_COUNT_TO_OPTIMIZE = 4;

// A move must shorten its edges by more than this fraction. Otherwise floating-point rounding on
// equal or very large distances could make two moves undo each other forever.
const MIN_RELATIVE_GAIN = 1e-14;

const isShorter = (newLength, oldLength) => newLength < oldLength * (1 - MIN_RELATIVE_GAIN);

/** The moves assume symmetry: on any other matrix the search might not terminate. */
function validateDistanceMatrix(distanceMatrix) {
  distanceMatrix.forEach((distances, row) => {
    for (let column = 0; column < row; column += 1) {
      const distance = distances[column];
      const reverseDistance = distanceMatrix[column][row];
      const isValid =
        Number.isFinite(distance + reverseDistance) &&
        distance >= 0 &&
        !isShorter(Math.min(distance, reverseDistance), Math.max(distance, reverseDistance));
      if (!isValid) {
        throw new RangeError(
          'distanceMatrix must be symmetric, finite and non-negative: ' +
            `[${row}][${column}]=${distance}, [${column}][${row}]=${reverseDistance}`,
        );
      }
    }
  });
}

/** Lehmer generator (MINSTD). Its fixed seed gives one tour for one matrix. */
function createIntegerGenerator() {
  let state = 1;
  return (exclusiveMax) => {
    state = (state * 48271) % 2147483647;
    return state % exclusiveMax;
  };
}

/** The lists are complete: a few nearest nodes would all lie inside one dense cluster. */
function sortNodesByDistance(distanceMatrix) {
  const nodes = [...distanceMatrix.keys()];
  return distanceMatrix.map((distances, origin) =>
    nodes.filter((node) => node !== origin).sort((a, b) => distances[a] - distances[b]),
  );
}

function buildNearestNeighborOrder(neighbors) {
  const visitedNodes = new Set([0]);
  let currentNode = 0;
  while (visitedNodes.size < neighbors.length) {
    currentNode = neighbors[currentNode].find((node) => !visitedNodes.has(node));
    visitedNodes.add(currentNode);
  }
  return [...visitedNodes];
}

/** 2-opt: replaces edges a-b and c-d with a-c and b-d. Returns the changed nodes, or null. */
function applyTwoOptMove(tour, neighbors, a, direction) {
  const { distanceMatrix } = tour;
  const b = tour.getAdjacentNode(a, direction);
  for (let rank = 0; rank < neighbors[a].length; rank += 1) {
    const c = neighbors[a][rank];
    if (distanceMatrix[a][c] >= distanceMatrix[a][b]) break;
    const d = tour.getAdjacentNode(c, direction);
    const oldLength = distanceMatrix[a][b] + distanceMatrix[c][d];
    if (isShorter(distanceMatrix[a][c] + distanceMatrix[b][d], oldLength)) {
      tour.exchangeEdges(a, b, c, d);
      return [a, b, c, d];
    }
  }
  return null;
}

/**
 * Or-opt: moves a short segment that starts at `first` into edge c-d, as c-first…last-d.
 * Returns the changed nodes, or null.
 */
function applyOrOptMove(tour, neighbors, first, direction) {
  const { distanceMatrix } = tour;
  const before = tour.getAdjacentNode(first, -direction);
  const segment = [first];
  while (segment.length <= MAX_MOVED_SEGMENT_LENGTH) {
    const last = segment[segment.length - 1];
    const after = tour.getAdjacentNode(last, direction);
    if (after === before) break;
    const boundaryLength = distanceMatrix[before][first] + distanceMatrix[last][after];
    const bridgeLength = distanceMatrix[before][after];
    // An interpreter allocates an iterator for each for…of, which is slow in the hottest loops.
    for (let rank = 0; rank < neighbors[first].length; rank += 1) {
      const c = neighbors[first][rank];
      if (distanceMatrix[first][c] >= boundaryLength - bridgeLength) break;
      if (segment.includes(c)) continue;
      for (let side = 1; side >= -1; side -= 2) {
        const d = tour.getAdjacentNode(c, side);
        const newLength = bridgeLength + distanceMatrix[c][first] + distanceMatrix[last][d];
        if (isShorter(newLength, boundaryLength + distanceMatrix[c][d]) && !segment.includes(d)) {
          const source = { before, first, last, after };
          if (side === direction) tour.moveSegment(source, c, d);
          else tour.moveSegmentReversed(source, d, c);
          return [before, first, last, after, c, d];
        }
      }
    }
    segment.push(after);
  }
  return null;
}

/** Applies shortening moves around `startNodes`, and around each change, until none is left. */
function runLocalSearch(tour, neighbors, startNodes) {
  // Iteration over a Set also visits the entries that are added during the loop.
  const pendingNodes = new Set(startNodes);
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const changedNodes =
      applyTwoOptMove(tour, neighbors, node, 1) ??
      applyTwoOptMove(tour, neighbors, node, -1) ??
      applyOrOptMove(tour, neighbors, node, 1) ??
      applyOrOptMove(tour, neighbors, node, -1);
    changedNodes?.forEach((changedNode) => pendingNodes.add(changedNode));
  }
}

/** Swaps two adjacent segments to leave a local optimum. Returns the changed nodes. */
function perturbTour(tour, generateInteger) {
  const nodeCount = tour.nodes.length;
  const maxLength = Math.min(MAX_PERTURBED_SEGMENT_LENGTH, Math.floor((nodeCount - 2) / 2));
  const before = generateInteger(nodeCount);
  const first = tour.getAdjacentNode(before, 1);
  const last = tour.getAdjacentNode(first, generateInteger(maxLength));
  const after = tour.getAdjacentNode(last, 1);
  const c = tour.getAdjacentNode(after, generateInteger(maxLength));
  const d = tour.getAdjacentNode(c, 1);
  tour.moveSegment({ before, first, last, after }, c, d);
  return [before, first, last, after, c, d];
}

/**
 * Returns the indexes of a short closed tour that starts at 0, found by iterated local search.
 * `distanceMatrix` is symmetric, with finite, non-negative values. For an open path from node 0,
 * add a node whose distance is 0 to node 0 and one large constant to every other node.
 *
 * @param {number[][]} distanceMatrix
 * @returns {number[]}
 */
export function optimizeStopSequence(distanceMatrix) {
  validateDistanceMatrix(distanceMatrix);
  if (distanceMatrix.length < MIN_NODE_COUNT_TO_OPTIMIZE) return [...distanceMatrix.keys()];

  const neighbors = sortNodesByDistance(distanceMatrix);
  const generateInteger = createIntegerGenerator();
  let bestTour = Tour.fromNodes(distanceMatrix, buildNearestNeighborOrder(neighbors));
  runLocalSearch(bestTour, neighbors, bestTour.nodes);

  for (let iteration = 0; iteration < PERTURBATION_COUNT; iteration += 1) {
    const tour = bestTour.clone();
    runLocalSearch(tour, neighbors, perturbTour(tour, generateInteger));
    if (tour.length <= bestTour.length) bestTour = tour;
  }
  return bestTour.getNodesFrom(0);
}
