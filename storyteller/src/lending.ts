import { Semaphore } from 'async-mutex';

/** Lends each item to one borrower at a time: the idle one that suits best, or on a tie the longest idle. */
export function createLender<Item>(items: Item[]) {
  const turns = new Semaphore(items.length);
  const idle = new Set(items);

  return async function lend(suitability: (item: Item) => number = () => 0) {
    const [, endTurn] = await turns.acquire();
    const item = [...idle].reduce((best, other) => (suitability(other) > suitability(best) ? other : best));
    idle.delete(item);
    return {
      item,
      release: () => {
        idle.add(item);
        endTurn();
      },
    };
  };
}
