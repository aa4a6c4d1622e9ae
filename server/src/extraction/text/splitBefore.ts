/** Splits `items` into consecutive runs, starting a new run at each item for which `startsRun` is true. */
export function splitBefore<Item>(
  items: Item[],
  startsRun: (item: Item, currentRun: Item[]) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && !startsRun(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
