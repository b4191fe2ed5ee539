import { useSyncExternalStore } from "react"
import { useWorkspace } from "@/context/session"
import { answerOwner } from "@/services/sync/state/keys"
import { ownerTopic } from "@/services/sync/state/signals"
import {
  answerOf,
  answersOf,
  lastTouchedCriterion,
  lateWorkOf,
} from "@/services/sync/views/answers"
import { photosOf } from "@/services/sync/views/photos"
import type { AnswerView } from "@/services/sync/views/types"
import { editAnswer } from "@/services/sync/work/visit-work"
import { useLive } from "./use-live"

export interface AnswerSheet {
  edit(criterionId: string, change: Partial<AnswerView>): void
  answerOf(criterionId: string): AnswerView
  photoCount(criterionId: string): number
  /** Hears of each change to an answer or its photos, made here or fetched. */
  subscribe(listener: (criterionId: string) => void): () => void
  lastTouched(): string | null
}

/** Redraws for this criterion only. */
export function useAnswer(visitId: string, criterionId: string): AnswerView {
  const owner = answerOwner(visitId, criterionId)
  return useLive([ownerTopic(owner)], (local) => answerOf(local, owner))
}

/** For handlers and effects. It never causes a redraw, so a render must not read through it. */
export function useAnswerSheet(visitId: string): AnswerSheet {
  const workspace = useWorkspace()
  return {
    edit: (id, change) => editAnswer(workspace, answerOwner(visitId, id), change),
    answerOf: (id) => answerOf(workspace, answerOwner(visitId, id)),
    photoCount: (id) => photosOf(workspace, answerOwner(visitId, id)).length,
    subscribe: (listener) => workspace.signals.on(`criteria:${visitId}`, listener),
    lastTouched: () => {
      const owner = workspace.picker.interruption()?.owner
      const behindCamera = owner?.type === "answer" && owner.visit_id === visitId
      return behindCamera ? owner.criterion_id : lastTouchedCriterion(workspace, visitId)
    },
  }
}

/** Looks once a frame, so a write that is over by then redraws nothing. */
export function useSaveState() {
  const { store, signals } = useWorkspace()
  const subscribe = (look: () => void) =>
    signals.on("save_state", () => requestAnimationFrame(look))
  return { state: useSyncExternalStore(subscribe, store.state), retry: store.retry }
}

/** Reads the whole visit on each change, so it suits the summary and the report, not the runner. */
export function useVisitAnswers(visitId: string) {
  return useLive([`subject:${visitId}`], (local) => answersOf(local, visitId))
}

export function useLateWork(visitId: string) {
  return useLive([`subject:${visitId}`], (local) => lateWorkOf(local, visitId))
}
