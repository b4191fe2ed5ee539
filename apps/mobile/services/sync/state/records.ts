// These shapes are stored on devices. Changing one needs a new version in `stored-format.ts`.
import type {
  ActionItemChange,
  ActionItemDetail,
  Answer,
  BranchRequest,
  FollowUpType,
  Instant,
  PersonLabel,
  Photo,
  RequestChange,
  StatusChange,
  TimelineEntry,
  VisitDetail,
} from "@jawla/domain"
import type { ErrorCode } from "@/services/api/app-error"

export interface FollowUpSubject {
  type: FollowUpType
  id: string
}
/** What a piece of work belongs to. Each subject's work is sent in its own order. */
export type Subject = FollowUpSubject | { type: "visit"; id: string }

export interface AnswerOwner {
  type: "answer"
  visit_id: string
  criterion_id: string
}
export type PhotoOwner = AnswerOwner | FollowUpSubject

export type PhotoFacts = Pick<Photo, "id" | "width" | "height" | "taken_at" | "created_by">
export type OwnedPhoto = PhotoFacts & { owner: PhotoOwner }

/** Answers and photos are records of their own, which keeps every record small. */
export interface SubjectRecords {
  visit: Omit<VisitDetail, "answers">
  action_item: Omit<ActionItemDetail, "photos">
  request: BranchRequest
}
export type FollowUp = SubjectRecords[FollowUpType]

type StatusFields = keyof StatusChange<string>
export interface FollowUpEdits {
  action_item: Omit<ActionItemChange, StatusFields>
  request: Omit<RequestChange, StatusFields>
}

/** Something that the server has confirmed. */
export type Copy =
  | { kind: "record"; type: Subject["type"]; record: SubjectRecords[Subject["type"]] }
  | { kind: "answer"; answer: Answer }
  | { kind: "photo"; photo: OwnedPhoto }
  | { kind: "event"; event: TimelineEntry }

/** Something that the user did, and the server has yet to confirm. */
export type Work =
  | { kind: "start"; visit_id: string; started_at: Instant }
  | { kind: "answer"; answer: Answer }
  | { kind: "photo"; photo: OwnedPhoto }
  | { kind: "photo_removal"; photo: OwnedPhoto }
  | {
      kind: "submit"
      visit_id: string
      completed_at: Instant
      photo_ids: string[]
      /** Shown until the server has worked out its own. */
      score: number | null
    }
  | { kind: "create"; type: FollowUpType; record: FollowUp }
  | {
      kind: "edit"
      id: string
      subject: FollowUpSubject
      edits: FollowUpEdits[FollowUpType]
      labels: { assignee?: PersonLabel | null }
    }
  | { kind: "move"; event: TimelineEntry }
  | { kind: "comment"; event: TimelineEntry }

export interface Failure {
  code: ErrorCode
  /** Refused work waits for a correction. Other work only ran out of retries. */
  refused: boolean
}

/** Work in the queue. Revisions rise across the queue, so they also give its order. */
export type Entry = Work & { revision: number; failure?: Failure }
export type EntryOf<Kind extends Work["kind"]> = Extract<Entry, { kind: Kind }>

/** Something that only this device needs to remember. */
type Note =
  | { kind: "intact" }
  | { kind: "picker_open"; owner: PhotoOwner; draft: boolean }
  | { kind: "draft_photo"; photo: OwnedPhoto }

/** What one key holds. An answer or a photo goes from unsent to confirmed in one atomic write. */
export interface StoredRecord {
  confirmed?: Copy
  unsent?: Entry
  note?: Note
}
