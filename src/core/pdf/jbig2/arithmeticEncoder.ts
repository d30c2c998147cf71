import { LPS_PROBABILITIES, STATES_AFTER_LPS, STATES_AFTER_MPS } from './probabilityStates';

export interface ArithmeticEncoder {
  encodeBit(context: number, bit: number): void;
  /** Equivalent to `count` calls of `encodeBit`, in one step for each renormalization. */
  encodeRun(context: number, bit: number, count: number): void;
  /** Ends the code stream and returns it. */
  flushBytes(): Uint8Array;
}

/** The MQ coder of ITU-T T.88 Annex E.2. Contexts are 0 to `contextCount` - 1. */
export function createArithmeticEncoder(contextCount: number): ArithmeticEncoder {
  const states = new Uint8Array(contextCount);
  // INITENC (E.2.8): the registers A, C and CT. The first byte precedes the code stream.
  let interval = 0x8000;
  let code = 0;
  let shiftsUntilOutput = 12;
  const bytes = [0];

  /** BYTEOUT (E.2.7). A byte after 0xFF holds 7 bits, so that a carry cannot pass it. */
  function outputByte(): void {
    const lastIndex = bytes.length - 1;
    if (code >= 0x8000000 && bytes[lastIndex] !== 0xff) {
      bytes[lastIndex]++;
      code &= 0x7ffffff;
    }
    shiftsUntilOutput = bytes[lastIndex] === 0xff ? 7 : 8;
    const remainingBitCount = 27 - shiftsUntilOutput;
    bytes.push(code >> remainingBitCount);
    code &= (1 << remainingBitCount) - 1;
  }

  /** CODEMPS and CODELPS (E.2.4), then RENORME (E.2.6). */
  function encodeBit(context: number, bit: number): void {
    const state = states[context];
    const probability = LPS_PROBABILITIES[state];
    const isMps = bit === (state & 1);
    interval -= probability;
    if (isMps && interval >= 0x8000) {
      code += probability;
      return;
    }
    // Conditional exchange: the MPS always takes the larger subinterval.
    const isUpperLarger = interval >= probability;
    if (isMps === isUpperLarger) code += probability;
    else interval = probability;
    states[context] = isMps ? STATES_AFTER_MPS[state] : STATES_AFTER_LPS[state];
    do {
      interval <<= 1;
      code <<= 1;
      if (--shiftsUntilOutput === 0) outputByte();
    } while (interval < 0x8000);
  }

  function encodeRun(context: number, bit: number, count: number): void {
    for (let remainingCount = count; remainingCount > 0; remainingCount--) {
      const state = states[context];
      if (bit === (state & 1)) {
        const probability = LPS_PROBABILITIES[state];
        const batchCount = Math.min(remainingCount - 1, ((interval - 0x8000) / probability) | 0);
        interval -= batchCount * probability;
        code += batchCount * probability;
        remainingCount -= batchCount;
      }
      encodeBit(context, bit);
    }
  }

  /** FLUSH and SETBITS (E.2.9). */
  function flushBytes(): Uint8Array {
    const upperBound = code + interval;
    code |= 0xffff;
    if (code >= upperBound) code -= 0x8000;
    code <<= shiftsUntilOutput;
    outputByte();
    code <<= shiftsUntilOutput;
    outputByte();
    if (bytes[bytes.length - 1] !== 0xff) bytes.push(0xff);
    bytes.push(0xac);
    return new Uint8Array(bytes).subarray(1);
  }

  return { encodeBit, encodeRun, flushBytes };
}
