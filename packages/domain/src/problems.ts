/** Every error that the API gives. The app shows its own translation of the code. */
export const PROBLEMS = {
  invalid_input: [400, "The request is malformed, or a value is outside its limits."],

  unauthenticated: [401, "Sign in to continue."],
  wrong_credentials: [401, "The e-mail address or the password is wrong."],
  wrong_code: [401, "The code is wrong or has expired."],
  account_deactivated: [401, "This account has been deactivated."],

  forbidden: [403, "Your role may not do this."],
  sign_up_closed: [403, "This server does not accept new organizations."],

  not_found: [404, "There is no such record."],

  status_changed: [409, "The record is no longer in a status that allows this."],
  visit_not_started: [409, "The visit has not been started."],
  visit_cancelled: [409, "The visit was cancelled."],
  visit_completed: [409, "The visit is already completed."],
  photos_missing: [409, "Some of the visit's photos have not arrived."],
  record_closed: [409, "A verified action item or a closed request cannot be changed."],
  template_not_draft: [409, "Only a draft can be changed."],
  draft_changed: [409, "Someone else has saved this draft since you opened it."],
  draft_exists: [409, "This template already has a draft."],

  too_large: [413, "The request is larger than the server accepts."],
  not_jpeg: [415, "The file is not a JPEG image."],

  visit_has_gaps: [422, "A required answer or photo is missing."],
  too_many_photos: [422, "The limit of 10 photos has been reached."],
  duplicate_code: [422, "Another branch has this code."],
  duplicate_email: [422, "This e-mail address already has an account."],
  date_in_past: [422, "The planned date must be today or later."],
  last_operations_user: [422, "The organization needs one active operations user."],
  branch_inactive: [422, "The branch is inactive."],
  user_inactive: [422, "The user is deactivated."],
  not_an_inspector: [422, "A visit can only be given to an inspector."],
  not_a_manager: [422, "A branch's manager must have the branch manager role."],
  template_not_published: [422, "Only a published template can be scheduled."],
  template_incomplete: [422, "Every section needs a criterion, and every text a language."],

  too_many_attempts: [429, "Too many attempts. Try again later."],

  internal_error: [500, "The server failed to handle the request."],
  database_unavailable: [503, "The database is not answering."],
  mail_unavailable: [503, "The mail could not be sent."],
  storage_unavailable: [503, "The photo folder cannot be used."],
} as const satisfies Record<string, readonly [status: number, message: string]>

export type ProblemCode = keyof typeof PROBLEMS

export class Problem extends Error {
  readonly code: ProblemCode
  readonly status: number
  readonly details: Record<string, unknown> | undefined

  /** A 409 carries `{ current }`, and `invalid_input` carries `{ fields: { [path]: fault } }`. */
  constructor(code: ProblemCode, details?: Record<string, unknown>) {
    const [status, message] = PROBLEMS[code]
    super(message)
    this.code = code
    this.status = status
    this.details = details
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details }
  }
}
