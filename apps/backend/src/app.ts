import { openDatabase } from "./db/connection"
import { applyMigrations } from "./db/migrate"
import { buildApi } from "./http/api"
import { drain } from "./http/shutdown"
import type { Services } from "./routes/services"
import { blame } from "./settings"

type ServerOptions = Omit<Services, "db" | "clock"> & Partial<Pick<Services, "clock">>

export interface Server {
  url: string
  /** Lets the requests under way finish first. */
  close(): Promise<void>
}

const systemClock = () => new Date().toISOString()

/** Migrates the database and listens. Every entry point starts the server through this. */
export async function startServer({
  clock = systemClock,
  ...options
}: ServerOptions): Promise<Server> {
  const { DATABASE_URL, HOST, PORT } = options.settings
  const db = openDatabase(DATABASE_URL)
  try {
    await applyMigrations(db).catch(blame("DATABASE_URL"))
    const api = await buildApi({ ...options, db, clock })
    const url = await api.listen({ host: HOST, port: PORT }).catch(blame("HOST and PORT"))
    return { url, close: () => drain(api).then(() => db.$client.end()) }
  } catch (error) {
    await db.$client.end()
    throw error
  }
}
