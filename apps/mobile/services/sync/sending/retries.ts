import { keyOf } from "@/services/sync/state/keys"
import type { Entry } from "@/services/sync/state/records"

const MAX_RETRIES = 5
const FIRST_BACKOFF_MS = 1000

export type Retries = ReturnType<typeof createRetries>

/** Counts the tries of this round, and rests a subject between them. */
export function createRetries(onRested: () => void) {
  const tries = new Map<string, number>()
  const resting = new Map<string, ReturnType<typeof setTimeout>>()

  function rest(subjectId: string, milliseconds: number) {
    clearTimeout(resting.get(subjectId))
    const wake = () => {
      resting.delete(subjectId)
      onRested()
    }
    resting.set(subjectId, setTimeout(wake, milliseconds))
  }

  const forget = (entries: Entry[]) => entries.forEach((entry) => tries.delete(keyOf(entry)))

  return {
    forget,
    isResting: (subjectId: string) => resting.has(subjectId),

    /** Notes a failed try, and returns the entries that have no retry left. */
    spend(subjectId: string, entries: Entry[]): Entry[] {
      const triesOf = (entry: Entry) => tries.get(keyOf(entry)) ?? 0
      for (const entry of entries) tries.set(keyOf(entry), triesOf(entry) + 1)
      const exhausted = entries.filter((entry) => triesOf(entry) > MAX_RETRIES)
      forget(exhausted)
      const most = Math.max(1, ...entries.map(triesOf))
      rest(subjectId, FIRST_BACKOFF_MS * 2 ** (most - 1))
      return exhausted
    },

    reset() {
      resting.forEach((timer) => clearTimeout(timer))
      resting.clear()
      tries.clear()
    },
  }
}
