import { createFetchAhead } from "./fetching/fetch-ahead"
import { createSender } from "./sending/sender"
import { singleFlight } from "./single-flight"
import { subjectOf } from "./state/keys"
import type { SyncContext } from "./sync-context"

/** Lets several taps and keystrokes travel in one request. */
const ANSWER_DELAY_MS = 1000
const TICK_MS = 20_000
const ROUND_MS = 5 * 60_000

/** Decides when to send and when to fetch. It never asks netinfo for leave: it just tries. */
export function startScheduler(context: SyncContext, stopped: AbortSignal) {
  const { device, queue, signals, store } = context
  const sender = createSender(context, stopped)
  const fetchOnce = createFetchAhead(context)
  let fetchIsOwed = false
  let answerTimer: ReturnType<typeof setTimeout> | undefined
  let seemedOnline = true

  function send() {
    clearTimeout(answerTimer)
    answerTimer = undefined
    return sender.run()
  }

  const fetchAhead = singleFlight(async () => {
    try {
      fetchIsOwed = false
      await fetchOnce()
    } catch {
      fetchIsOwed = true
    }
  })

  /** Gives work that ran out of retries a fresh count. Sending has the link first. */
  async function newRound() {
    sender.resetRetries()
    store.retry()
    for (const entry of queue.failures()) {
      if (!entry.failure?.refused) queue.setFailure(entry, undefined)
    }
    await send()
    await fetchAhead()
    // The fetch may have shown that a refused visit is the user's again.
    if (!fetchIsOwed) await send()
  }

  async function tick() {
    store.retry()
    await send()
    if (fetchIsOwed) await fetchAhead()
  }

  const timers = [setInterval(tick, TICK_MS), setInterval(newRound, ROUND_MS)]
  const subscriptions = [
    device.onForeground(newRound),
    device.network.subscribe((online) => {
      if (online && !seemedOnline) void newRound()
      seemedOnline = online
    }),
    signals.on("queued", (kind) => {
      if (kind === "answer") answerTimer ??= setTimeout(send, ANSWER_DELAY_MS)
      else void send()
    }),
  ]
  stopped.addEventListener("abort", () => {
    clearTimeout(answerTimer)
    timers.forEach((timer) => clearInterval(timer))
    subscriptions.forEach((unsubscribe) => unsubscribe())
  })
  void newRound()

  return {
    fetchAhead,
    newRound,

    /** The user's Retry, which also sends refused work again: one subject's, or all of it. */
    retry(subjectId?: string) {
      for (const entry of queue.failures()) {
        if (!subjectId || subjectOf(entry).id === subjectId) queue.setFailure(entry, undefined)
      }
      return newRound()
    },
  }
}
