type Mutex = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Gives a function that runs its jobs one at a time, in the order asked. A failed job does not stop the next. */
export function createMutex(): Mutex {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
