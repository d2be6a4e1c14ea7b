export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function mergeBoxes(boxes: Box[]): Box {
  const left = Math.min(...boxes.map(box => box.left));
  const top = Math.min(...boxes.map(box => box.top));
  return {
    left,
    top,
    width: Math.max(...boxes.map(box => box.left + box.width)) - left,
    height: Math.max(...boxes.map(box => box.top + box.height)) - top,
  };
}

/** Grows `box` by `margin` on each side, within `bounds`. */
export function padBox(
  box: Box,
  margin: number,
  bounds: Pick<Box, 'width' | 'height'>,
): Box {
  const left = Math.max(0, box.left - margin);
  const top = Math.max(0, box.top - margin);
  return {
    left,
    top,
    width: Math.min(bounds.width, box.left + box.width + margin) - left,
    height: Math.min(bounds.height, box.top + box.height + margin) - top,
  };
}

/** Negative when the boxes overlap. */
export function getVerticalGap(first: Box, second: Box): number {
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  return Math.max(first.top, second.top) - bottom;
}

/** Returns the shared height as a fraction of the shorter box. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return -getVerticalGap(first, second) / Math.min(first.height, second.height);
}

export function getHorizontalGap(first: Box, second: Box): number {
  const right = Math.min(first.left + first.width, second.left + second.width);
  return Math.max(first.left, second.left) - right;
}

/**
 * Returns the connected components of the graph whose edges are given by `areLinked`.
 * A box is not compared with those more than twice its size below it.
 */
export function clusterBoxes<Item extends Box>(
  boxes: Item[],
  areLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  const unvisited = new Set(
    boxes.toSorted((first, second) => first.top - second.top),
  );
  const clusters: Item[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const cluster = [seed];
    for (const member of cluster) {
      const maxTop = member.top + 3 * Math.max(member.width, member.height);
      for (const candidate of unvisited) {
        if (candidate.top > maxTop) {
          break;
        }
        if (areLinked(member, candidate)) {
          unvisited.delete(candidate);
          cluster.push(candidate);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}
