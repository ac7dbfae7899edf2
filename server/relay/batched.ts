interface Call<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs a call at once, and those that arrive meanwhile together as the next batch.
 * `runBatch` gives one result for each item, in order.
 */
export function batched<Item, Result>(runBatch: (items: Item[]) => Promise<Result[]>) {
  const waiting: Call<Item, Result>[] = [];
  let isRunning = false;

  async function runWaiting() {
    isRunning = true;
    while (waiting.length > 0) {
      const calls = waiting.splice(0);
      await runBatch(calls.map((call) => call.item)).then(
        (results) => results.forEach((result, index) => calls[index]?.resolve(result)),
        (error: unknown) => calls.forEach((call) => call.reject(error)),
      );
    }
    isRunning = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isRunning) void runWaiting();
    });
}
