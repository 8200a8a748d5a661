type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs pieces of work one at a time, in the order handed in. A failure fails only its own. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
}
