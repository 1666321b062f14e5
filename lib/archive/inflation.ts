import { Inflate } from 'fflate';

function RawInflationStream(): TransformStream<Uint8Array, Uint8Array> {
  const inflate = new Inflate();
  return new TransformStream({
    start(output) {
      inflate.ondata = (bytes) => output.enqueue(bytes);
    },
    transform: (bytes) => inflate.push(bytes),
    flush: () => inflate.push(new Uint8Array(), true),
  });
}

/** unzipit inflates with `new DecompressionStream('deflate-raw')`, which a phone does not have. */
export function provideInflation(): void {
  Object.assign(globalThis, { DecompressionStream: RawInflationStream });
}
