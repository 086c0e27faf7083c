/** A closed tour over a symmetric distance matrix. Its direction is arbitrary and may flip. */
export class Tour {
  constructor({ distanceMatrix, nodes, indexesByNode, length }) {
    this.distanceMatrix = distanceMatrix;
    this.nodes = nodes.slice();
    this.indexesByNode = indexesByNode.slice();
    this.length = length;
  }

  static fromNodes(distanceMatrix, nodes) {
    const indexesByNode = nodes.map((_, node) => nodes.indexOf(node));
    const length = getTourLength(distanceMatrix, nodes);
    return new Tour({ distanceMatrix, nodes, indexesByNode, length });
  }

  clone() {
    return new Tour(this);
  }

  /** Returns the node `offset` positions after `node`; a negative `offset` goes backwards. */
  getAdjacentNode(node, offset) {
    const { nodes } = this;
    return nodes[(this.indexesByNode[node] + offset + nodes.length) % nodes.length];
  }

  getNodesFrom(startNode) {
    return this.nodes.map((_, offset) => this.getAdjacentNode(startNode, offset));
  }

  /** Turns a-b…c-d into a-c…b-d. */
  exchangeEdges(a, b, c, d) {
    const { distanceMatrix, nodes, indexesByNode } = this;
    this.length +=
      distanceMatrix[a][c] - distanceMatrix[a][b] + (distanceMatrix[b][d] - distanceMatrix[c][d]);

    const isForward = this.getAdjacentNode(a, 1) === b;
    const startIndex = indexesByNode[isForward ? b : c];
    const endIndex = indexesByNode[isForward ? c : b];
    const count = ((endIndex - startIndex + nodes.length) % nodes.length) + 1;
    // Reversing the rest of the tour gives the same edges, so the shorter part is reversed.
    if (count * 2 <= nodes.length) this.reverseRange(startIndex, count);
    else this.reverseRange(endIndex + 1, nodes.length - count);
  }

  /** Turns before-first…last-after…c-d into before-after…c-last…first-d. */
  moveSegmentReversed({ before, first, last, after }, c, d) {
    this.exchangeEdges(before, first, c, d);
    this.exchangeEdges(before, c, after, last);
  }

  /** Turns before-first…last-after…c-d into before-after…c-first…last-d. */
  moveSegment(source, c, d) {
    this.moveSegmentReversed(source, c, d);
    this.exchangeEdges(c, source.last, source.first, d);
  }

  reverseRange(startIndex, count) {
    const { nodes, indexesByNode } = this;
    const nodeCount = nodes.length;
    for (let left = startIndex, right = startIndex + count - 1; left < right; left++, right--) {
      const leftIndex = left % nodeCount;
      const rightIndex = right % nodeCount;
      const leftNode = nodes[leftIndex];
      const rightNode = nodes[rightIndex];
      nodes[leftIndex] = rightNode;
      nodes[rightIndex] = leftNode;
      indexesByNode[rightNode] = leftIndex;
      indexesByNode[leftNode] = rightIndex;
    }
  }
}

export function getTourLength(distanceMatrix, nodes) {
  return nodes.reduce(
    (length, node, index) => length + distanceMatrix[node][nodes[(index + 1) % nodes.length]],
    0,
  );
}
