import { ownerKey, ownerOf, subjectOf } from "./keys"
import type { Copy, PhotoOwner, Work } from "./records"

/** What a listener can follow. Each is as narrow as its screen, so that a tap wakes little. */
export type Topic =
  /** One criterion's answer and photos, or one item's or request's photos. */
  | `owner:${string}`
  /** Each change to one visit's answers and photos, with the criterion's id. */
  | `criteria:${string}`
  /** Anything of one visit, item or request. */
  | `subject:${string}`
  /** Never sent. Listening keeps that subject's copies in memory. */
  | `shown:${string}`
  /** A photo's file has come to the device, or left it. */
  | `file:${string}`
  /** Any visit, item or request, apart from its answers and photos. */
  | "records"
  /** Some subject went between synced, pending and failed. */
  | "sync_states"
  | "queue"
  /** New work may be sent, with its kind. */
  | "queued"
  /** The server took work that changes its lists. */
  | "delivered"
  | "fetched_ahead"
  | "save_state"
  | "interrupted_photo"

type Listener = (detail: string) => void

const AFTER_PAINT_MS = 150

export const ownerTopic = (owner: PhotoOwner): Topic => `owner:${ownerKey(owner)}`

export type Signals = ReturnType<typeof createSignals>

export function createSignals() {
  const listeners = new Map<Topic, Set<Listener>>()
  const postponed = new Set<Topic>()

  function emit(topic: Topic, detail = "") {
    listeners.get(topic)?.forEach((listener) => listener(detail))
  }

  const emitBy = (schedule: (send: () => void) => unknown) => (topic: Topic) => {
    if (postponed.has(topic) || !listeners.has(topic)) return
    postponed.add(topic)
    schedule(() => {
      postponed.delete(topic)
      emit(topic)
    })
  }
  const emitOnce = emitBy((send) => Promise.resolve().then(send))

  return {
    emit,
    /** For what need not share a frame with the tap that caused it. */
    emitAfterPaint: emitBy((send) => setTimeout(send, AFTER_PAINT_MS)),
    isFollowed: (topic: Topic) => listeners.has(topic),

    on(topic: Topic, listener: Listener) {
      listeners.set(topic, (listeners.get(topic) ?? new Set<Listener>()).add(listener))
      return () => {
        const followers = listeners.get(topic)
        followers?.delete(listener)
        if (followers?.size === 0) listeners.delete(topic)
      }
    },

    /** Tells whoever draws this part. Wide topics hear once of a whole batch of changes. */
    announce(part: Work | Copy) {
      const owner = ownerOf(part)
      if (owner) emit(ownerTopic(owner))
      else emitOnce("records")
      if (owner?.type === "answer") emit(`criteria:${owner.visit_id}`, owner.criterion_id)
      emitOnce(`subject:${subjectOf(part).id}`)
    },
  }
}
