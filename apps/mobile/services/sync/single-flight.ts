/**
 * Runs a task one at a time. Calls that come while it runs share one more run after it, since the
 * run under way may have missed their reason. The task must not reject.
 */
export function singleFlight(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null
  let wanted = false

  async function runWhileWanted() {
    try {
      while (wanted) {
        wanted = false
        await task()
      }
    } finally {
      running = null
    }
  }

  return () => {
    wanted = true
    running ??= Promise.resolve().then(runWhileWanted)
    return running
  }
}
