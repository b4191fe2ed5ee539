import type {
  ActionItem,
  Answer,
  Branch,
  BranchRequest,
  Photo,
  Profile,
  TemplateDetail,
  TimelineEntry,
  User,
  Visit,
} from "@jawla/domain"

/** A record without the labels of other records, which `views.ts` adds on the way out. */
export type Row<Record> = Omit<
  Record,
  | "branch"
  | "template"
  | "inspector"
  | "assignee"
  | "creator"
  | "author"
  | "manager"
  | `${string}_score`
>

class Table<Value extends { id: string }> extends Map<string, Value> {
  add(row: Value): Value {
    this.set(row.id, row)
    return row
  }

  /** For an id that another row holds, which therefore exists. */
  at(id: string): Value {
    const row = this.get(id)
    if (!row) throw new Error(`No row has the id ${id}`)
    return row
  }

  update(id: string, edits: Partial<Value>): Value {
    return this.add({ ...this.at(id), ...edits })
  }

  /** Oldest first. */
  where(matches: (row: Value) => unknown): Value[] {
    return [...this.values()].filter(matches)
  }
}

export function createStore() {
  return {
    organizations: new Table<Profile["organization"]>(),
    users: new Table<User>(),
    branches: new Table<Row<Branch>>(),
    templates: new Table<TemplateDetail>(),
    visits: new Table<Row<Visit>>(),
    answers: new Table<Answer>(),
    photos: new Table<Photo>(),
    /** By photo id, who removed it. That may be before it arrives. */
    photoRemovers: new Map<string, string>(),
    actionItems: new Table<Row<ActionItem>>(),
    requests: new Table<Row<BranchRequest>>(),
    timeline: new Table<Row<TimelineEntry>>(),
    /** A session's id is its refresh token. */
    sessions: new Table<{ id: string; user_id: string }>(),
    accessTokens: new Table<{ id: string; session_id: string; issued_at: string }>(),
    passwordsByEmail: new Map<string, string>(),
    codesByEmail: new Map<string, { code: string; issued_at: string; wrong_tries: number }>(),
  }
}

export type Store = ReturnType<typeof createStore>
