import { AbortError, delay } from 'es-toolkit';

export interface WorkOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

// A chunk ends at either limit. The duration bounds the time for which the UI cannot render,
// however slow the phone is.
const MAX_ITEMS_PER_CHUNK = 500;
const MAX_CHUNK_DURATION_MS = 50;

/** Reports progress and lets the UI render. Rejects with AbortError once `signal` is aborted. */
export async function yieldToEventLoop(options: WorkOptions, fraction: number): Promise<void> {
  options.onProgress?.(fraction);
  await delay(0);
  if (options.signal?.aborted) throw new AbortError();
}

/** Like `items.map(mapItem)`, but yields to the event loop between chunks. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  options: WorkOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    if (results.length > 0) await yieldToEventLoop(options, results.length / items.length);
    const deadline = performance.now() + MAX_CHUNK_DURATION_MS;
    for (const item of items.slice(results.length, results.length + MAX_ITEMS_PER_CHUNK)) {
      results.push(mapItem(item, results.length));
      if (performance.now() > deadline) break;
    }
  }
  return results;
}

/** The options of one step of a job, whose own progress runs from `start` to `end` of the job's. */
export function scaleProgress(options: WorkOptions, start: number, end: number): WorkOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
