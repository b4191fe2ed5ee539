import { afterAll, beforeAll, describe, test } from "vitest"
import type { Target } from "../support/target"
import { accounts } from "./routes/accounts"
import { actionItemChanges } from "./routes/action-item-changes"
import { actionItems } from "./routes/action-items"
import { answers } from "./routes/answers"
import { branches } from "./routes/branches"
import { comments } from "./routes/comments"
import { overviews } from "./routes/overviews"
import { photos } from "./routes/photos"
import { requests } from "./routes/requests"
import { submissions } from "./routes/submissions"
import { templates } from "./routes/templates"
import { users } from "./routes/users"
import { visitChanges } from "./routes/visit-changes"
import { visits } from "./routes/visits"
import { createWorld, type World } from "./world"

const PARTS = {
  accounts,
  users,
  branches,
  templates,
  visits,
  visitChanges,
  answers,
  submissions,
  photos,
  actionItems,
  actionItemChanges,
  requests,
  comments,
  overviews,
}

/** What any server must do to be Jawla's API. It is reached over HTTP and by mail alone. */
export function describeContract(
  name: string,
  start: () => Promise<Target & { close(): Promise<unknown> }>,
) {
  describe(name, () => {
    let server: Awaited<ReturnType<typeof start>>
    let world: World
    beforeAll(async () => {
      server = await start()
      world = await createWorld(server)
    })
    afterAll(() => server.close())

    for (const [part, addTests] of Object.entries(PARTS)) {
      describe(part, () => addTests((title, run) => test(title, () => run(world))))
    }
  })
}
