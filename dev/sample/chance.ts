import { createHash } from "node:crypto"

/** A number from 0 up to 1 that depends on its arguments alone, so the chain is always the same. */
export function chance(...about: (string | number)[]): number {
  return createHash("sha256").update(about.join()).digest().readUInt32BE() / 2 ** 32
}
