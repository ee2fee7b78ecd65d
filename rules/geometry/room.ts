import {between, distance, isWithin, point} from './point';
import type {Box, Direction, Point, Size} from './point';

const cell = 3;

/** The box of this size that lies `gap` away from a point, in a direction. */
export function boxBeside(
  from: Point<'view'>,
  {dx, dy}: Direction,
  gap: number,
  {width, height}: Size,
): Box {
  const reach = gap + (Math.abs(dx) * width + Math.abs(dy) * height) / 2;
  return {
    x: from.x + dx * reach - width / 2,
    y: from.y + dy * reach - height / 2,
    width,
    height,
  };
}

export const centreOf = ({x, y, width, height}: Box) =>
  point<'view'>(x + width / 2, y + height / 2);

/** Keeps track of the free parts of a frame, on a grid, so that its cost depends on the frame alone. */
export class Room {
  private readonly columns: number;
  private readonly taken: Uint8Array;
  private readonly inked: Uint8Array;

  constructor(private readonly frame: Size) {
    this.columns = Math.floor(frame.width / cell) + 1;
    const cells = this.columns * (Math.floor(frame.height / cell) + 1);
    this.taken = new Uint8Array(cells);
    this.inked = new Uint8Array(cells);
  }

  /** Notes where a line runs, which labels stay off when they can. */
  ink(points: Point<'view'>[]) {
    points.forEach((to, index) => {
      const from = points[index - 1] ?? to;
      const steps = Math.ceil(distance(from, to) / (3 * cell)) || 1;
      for (let step = 1; step <= steps; step++) {
        const at = between(from, to, step / steps);
        if (isWithin(at, this.frame)) {
          this.inked[this.cellAt(at.x, at.y)] = 1;
        }
      }
    });
  }

  /** Takes the first free box that covers no line; failing that and if it `must`, the first free one. */
  take(choices: Box[], must = false): Box | undefined {
    const isFree = (box: Box) =>
      this.holds(box) && !this.touches(this.taken, box);
    const box =
      choices.find(
        choice => isFree(choice) && !this.touches(this.inked, choice),
      ) ?? (must ? choices.find(isFree) : undefined);
    if (box) {
      this.block(box);
    }
    return box;
  }

  /** Keeps labels out of a box, such as a button over the photo. */
  block(box: Box) {
    for (const [start, end] of this.rowsOf(box)) {
      this.taken.fill(1, start, end + 1);
    }
  }

  private holds({x, y, width, height}: Box) {
    const {frame} = this;
    return (
      x >= 0 && y >= 0 && x + width <= frame.width && y + height <= frame.height
    );
  }

  private touches(grid: Uint8Array, box: Box) {
    for (const [start, end] of this.rowsOf(box)) {
      for (let index = start; index <= end; index++) {
        if (grid[index]) {
          return true;
        }
      }
    }
    return false;
  }

  private cellAt(x: number, y: number) {
    return Math.floor(y / cell) * this.columns + Math.floor(x / cell);
  }

  /** The first and last cell of each row that a box covers. */
  private rowsOf({x, y, width, height}: Box) {
    const last = this.cellAt(x + width, y + height);
    const across = this.cellAt(x + width, y) - this.cellAt(x, y);
    const rows: [number, number][] = [];
    for (let start = this.cellAt(x, y); start <= last; start += this.columns) {
      rows.push([start, start + across]);
    }
    return rows;
  }
}
