export interface Random {
  /** Returns a uniform number in [0, 1). */
  nextFraction: () => number;
  /** Returns a uniform integer from min to max, inclusive. */
  nextInteger: (min: number, max: number) => number;
  /** Returns a standard normal variate. */
  nextNormal: () => number;
  nextBoolean: (probability: number) => boolean;
  nextUuid: () => string;
  pickElement: <Element>(elements: readonly Element[]) => Element;
}

/** Returns a linear congruential generator: the same seed always yields the same sequence. */
export function createRandom(seed: number): Random {
  // Multiplying by an odd constant spreads consecutive seeds over the whole state space.
  let state = Math.imul(seed, 0x9e3779b9);

  function nextFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[nextInteger(0, elements.length - 1)];
    if (element === undefined) {
      throw new Error('Cannot pick an element: elements is empty');
    }
    return element;
  }

  return {
    nextFraction,
    nextInteger,
    pickElement,
    nextBoolean: (probability) => nextFraction() < probability,
    // The Box-Muller transform.
    nextNormal: () =>
      Math.sqrt(-2 * Math.log(1 - nextFraction())) * Math.cos(2 * Math.PI * nextFraction()),
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
  };
}
