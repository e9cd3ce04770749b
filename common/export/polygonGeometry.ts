import { MAX_LONGITUDE, unwrapPositions } from '../coordinates.ts';
import { calculateBounds, closeRing, getVertex, removeDuplicateVertices } from '../geometry.ts';
import { MIN_VERTEX_COUNT } from '../limits.ts';
import type { Boundary, Position, Ring } from '../types.ts';

/** The part of a ring between two crossings of the antimeridian. */
interface Chain {
  isEast: boolean;
  positions: Position[];
}

/** `ring` must be unwrapped. */
export function isCounterClockwise(ring: Ring): boolean {
  const [originX, originY] = getVertex(ring, 0);
  const doubledArea = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = getVertex(ring, index + 1);
    return sum + (x - originX) * (nextY - originY) - (nextX - originX) * (y - originY);
  }, 0);
  return doubledArea > 0;
}

/** RFC 7946 geometry: closed, counter-clockwise, and cut in parts at the antimeridian. */
export function createPolygonGeometry(ring: Ring): Boundary {
  const { west, east } = calculateBounds(ring);
  const unwrapped = unwrapPositions(removeDuplicateVertices(ring), west);
  const oriented = isCounterClockwise(unwrapped) ? unwrapped : unwrapped.reverse();
  if (east <= MAX_LONGITUDE) return { type: 'Polygon', coordinates: [closeRing(oriented)] };
  return {
    type: 'MultiPolygon',
    coordinates: cutAtAntimeridian(oriented).map((part) => [closeRing(part)]),
  };
}

function splitIntoChains(ring: Ring): Chain[] {
  const isEast = ([longitude]: Position): boolean => longitude > MAX_LONGITUDE;
  const firstChain: Chain = { isEast: isEast(getVertex(ring, 0)), positions: [] };
  const chains: Chain[] = [];
  let chain = firstChain;
  ring.forEach((vertex, index) => {
    chain.positions.push(vertex);
    const next = getVertex(ring, index + 1);
    if (isEast(next) === chain.isEast) return;
    const fraction = (MAX_LONGITUDE - vertex[0]) / (next[0] - vertex[0]);
    const crossing: Position = [MAX_LONGITUDE, vertex[1] * (1 - fraction) + next[1] * fraction];
    chain.positions.push(crossing);
    chain = { isEast: !chain.isEast, positions: [crossing] };
    chains.push(chain);
  });
  // The ring starts in the middle of its last chain.
  chain.positions.push(...firstChain.positions);
  return chains;
}

/** On each side, the nth chain end from the south continues at the nth chain start. */
function joinChains(chains: Chain[]): Ring[] {
  const sortByLatitude = (vertexIndex: number): Chain[] =>
    [...chains].sort(
      (a, b) => getVertex(a.positions, vertexIndex)[1] - getVertex(b.positions, vertexIndex)[1],
    );
  const chainsByStart = sortByLatitude(0);
  const successors = new Map(sortByLatitude(-1).map((chain, rank) => [chain, chainsByStart[rank]]));

  const remaining = new Set(chains);
  return chains.map((firstChain) => {
    const positions: Position[] = [];
    let chain: Chain | undefined = firstChain;
    for (; chain && remaining.delete(chain); chain = successors.get(chain)) {
      positions.push(...chain.positions);
    }
    return removeDuplicateVertices(positions);
  });
}

function cutAtAntimeridian(ring: Ring): Ring[] {
  const chains = splitIntoChains(ring);
  const westParts = joinChains(chains.filter((chain) => !chain.isEast));
  const eastParts = joinChains(chains.filter((chain) => chain.isEast)).map((part) =>
    part.map(([longitude, latitude]): Position => [longitude - 360, latitude]),
  );
  return [...westParts, ...eastParts].filter(
    (part) => part.length >= MIN_VERTEX_COUNT && isCounterClockwise(part),
  );
}
