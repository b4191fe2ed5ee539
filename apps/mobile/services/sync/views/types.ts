import type { ActionItem, Answer, BranchLabel, Criterion, Home, Visit } from "@jawla/domain"
import type { ErrorCode } from "@/services/api/app-error"
import type { SyncState } from "@/services/sync/state/queue"
import type { PhotoFacts, Subject, SubjectRecords } from "@/services/sync/state/records"

export type { SyncState }
export type { PhotoOwner } from "@/services/sync/state/records"

export type Synced<Row> = Row & { sync_state: SyncState }

export type AnswerView = Pick<Answer, "value" | "rating" | "observation">

export interface PhotoView extends PhotoFacts {
  upload_state: "local" | "uploading" | "uploaded" | "failed"
  failure: ErrorCode | null
}

export type AnswerWithPhotosView = AnswerView & { photos: PhotoView[] }
export type LateWork = AnswerWithPhotosView & { criterion_id: string }

export type PhotoIntake =
  | { outcome: "added"; added: number; problem: PhotoProblem | null }
  | { outcome: "cancelled" }
  | { outcome: "denied"; canAskAgain: boolean }
export type PhotoProblem = "too_many_photos" | "not_an_image" | "storage_failed"

export interface VisitView extends Omit<SubjectRecords["visit"], "action_items" | "earlier_items"> {
  action_items: Synced<ActionItem>[]
  earlier_items: Synced<ActionItem>[]
}

export type ActionItemView = Synced<ActionItem> & {
  finding: (AnswerWithPhotosView & { criterion: Criterion }) | null
}

export interface HomeView extends Pick<Home, "today" | "counts"> {
  overdue_visits: Synced<Visit>[]
  today_visits: Synced<Visit>[]
  upcoming_visits: Synced<Visit>[]
}

type Remedy = "retry" | "ask_operations" | "correct" | "raise_item" | "discard"

export interface QueueRow {
  type: Subject["type"]
  id: string
  branch: BranchLabel | null
  /** Empty for a visit, which is named by its branch. */
  title: string
  state: "waiting" | "sending" | "failed"
  photos: { sent: number; total: number }
  unsent: {
    answers: number
    photos: number
    comments: number
    /** Edits, status changes and photo removals. */
    changes: number
    /** The item or request itself, or a visit's start. */
    creation: boolean
    submit: boolean
  }
  failure: { code: ErrorCode; remedy: Remedy } | null
}
