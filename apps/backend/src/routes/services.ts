import type { Instant } from "@jawla/domain"
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import type { Caller } from "../db/callers"
import type { Database } from "../db/connection"
import type { Mailer } from "../mail/mailer"
import type { PhotoStore } from "../media/photo-store"
import type { Settings } from "../settings"

export interface Services {
  db: Database
  mailer: Mailer
  photos: PhotoStore
  /** The time that records are stamped with and judged by. Tokens and codes use the system's. */
  clock: () => Instant
  settings: Settings
}

export type Routes<Extra = unknown> = FastifyPluginAsyncZod<Services & Extra>

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller
  }
  interface FastifyContextConfig {
    /** By default a route takes any signed-in user. Checked before the body is read. */
    access?: "public" | "operations"
  }
}
