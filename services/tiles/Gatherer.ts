/**
 * Does many small jobs as one. A statement costs about the same for one tile as for a hundred, and
 * the recorder waits in the same queue. Items gather for `gatherMs`, and until the last batch ends.
 */
export class Gatherer<Item, Result = void> {
  private open: { items: Item[]; result: Promise<Result> } | null = null;
  private last: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly gatherMs: number,
    private readonly work: (items: Item[]) => Promise<Result>,
  ) {}

  /** Resolves to the result of the whole batch. */
  add(item: Item): Promise<Result> {
    if (!this.open) {
      const items: Item[] = [];
      const due = this.gatherMs > 0 && new Promise((end) => setTimeout(end, this.gatherMs));
      const result = Promise.allSettled([due, this.last]).then(() => {
        this.open = null;
        return this.work(items);
      });
      this.open = { items, result };
      this.last = result;
    }
    this.open.items.push(item);
    return this.open.result;
  }
}
