import { Problem } from "@jawla/domain"

const LONGEST_LINE = 100
const RETRY_AFTER_SECONDS = 10

/** Runs the work of each named line one piece at a time, and refuses what would wait too long. */
export function takeTurns() {
  const lines = new Map<string, { length: number; last: Promise<unknown> }>()

  return async <Result>(name: string, work: () => Promise<Result>): Promise<Result> => {
    const line = lines.get(name) ?? { length: 0, last: Promise.resolve() }
    if (line.length >= LONGEST_LINE) {
      throw new Problem("too_many_attempts", { retry_after: RETRY_AFTER_SECONDS })
    }
    const result = line.last.then(work, work)
    lines.set(name, Object.assign(line, { length: line.length + 1, last: result }))
    try {
      return await result
    } finally {
      if (--line.length === 0) lines.delete(name)
    }
  }
}
