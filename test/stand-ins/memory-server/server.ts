import { dayIn, Problem } from "@jawla/domain"
import { createMemoryPhotoStore } from "../photo-store"
import { parseId, type Routes } from "./context"
import { type Call, jsonReply, type Reply } from "./messages"
import { accountRoutes } from "./routes/accounts"
import { actionItemRoutes } from "./routes/action-items"
import { answerRoutes } from "./routes/answers"
import { branchRoutes } from "./routes/branches"
import { commentRoutes } from "./routes/comments"
import { overviewRoutes } from "./routes/overviews"
import { photoRoutes } from "./routes/photos"
import { requestRoutes } from "./routes/requests"
import { templateRoutes } from "./routes/templates"
import { userRoutes } from "./routes/users"
import { visitRoutes } from "./routes/visits"
import { authenticate } from "./sessions"
import { createStore } from "./store"

const signedInRoutes: Routes = {
  ...userRoutes,
  ...branchRoutes,
  ...templateRoutes,
  ...visitRoutes,
  ...answerRoutes,
  ...photoRoutes,
  ...actionItemRoutes,
  ...requestRoutes,
  ...commentRoutes,
  ...overviewRoutes,
}

/** The API without a database. Reach it through a `Link`, which holds the network's switches. */
export function createMemoryServer({ now = Date.now, photos = createMemoryPhotoStore() } = {}) {
  const store = createStore()

  function route({ method, path, query, token, body }: Call) {
    const context = { store, photos, now: new Date(now()).toISOString(), query, body }
    const publicRoute = accountRoutes[`${method} ${path}`]
    if (publicRoute) return publicRoute(context)

    const [, resource, id, ...action] = path.split("/")
    const fixedRoute = signedInRoutes[`${method} ${path}`]
    const handler =
      fixedRoute ?? signedInRoutes[`${method} /${[resource, ":id", ...action].join("/")}`]
    if (!handler) throw new Problem("not_found")
    const user = authenticate(context, token)
    const today = dayIn(store.organizations.at(user.org_id).time_zone, context.now)
    return handler({ ...context, user, today, id: fixedRoute ? "" : parseId({ id }) })
  }

  return {
    store,
    photos,
    expireTokens: () => store.accessTokens.clear(),
    /** The code in the last mail to this address, while it is still good. */
    codeFor: (email: string) => store.codesByEmail.get(email)?.code,
    async handle(call: Call): Promise<Reply> {
      try {
        const result = await route(call)
        if (typeof result === "number") return { status: result, body: "" }
        if (Buffer.isBuffer(result)) return { status: 200, contentType: "image/jpeg", body: result }
        return jsonReply(200, result)
      } catch (error) {
        if (error instanceof Problem) return jsonReply(error.status, error)
        throw error
      }
    },
  }
}

export type MemoryServer = ReturnType<typeof createMemoryServer>
