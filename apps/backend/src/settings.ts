import * as z from "zod"

const MIN_SECRET_LENGTH = 32

const mustBe = (expected: string) => ({
  error: ({ input }: { input?: unknown }) =>
    `${input === undefined ? "is missing; it " : ""}must be ${expected}`,
})

const commaList = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([])

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    ...mustBe("an address such as postgres://user:password@localhost/jawla"),
  }),
  AUTH_SECRET: z.string(mustBe(`at least ${MIN_SECRET_LENGTH} characters`)).min(MIN_SECRET_LENGTH),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number(mustBe("a port number")).int().min(0).max(65_535).default(3000),
  ALLOW_NEW_ORGANIZATIONS: z.stringbool(mustBe("true or false")).default(false),
  ALLOWED_ORIGINS: commaList(
    z
      .url({ protocol: /^https?$/, ...mustBe("origins such as https://app.example.com") })
      .transform((address) => new URL(address).origin),
  ),
  TRUSTED_PROXIES: commaList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], mustBe("IP addresses or CIDR ranges")),
  ),
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"], mustBe("info, warn, error or silent"))
    .default("info"),
})
export type Settings = z.infer<typeof settingsSchema>

const deploymentSchema = settingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...mustBe("an address such as smtp://127.0.0.1:2525") }),
  MAIL_FROM: z.string(mustBe("a sender such as Jawla <jawla@example.com>")).regex(/\S@\S/),
  PHOTO_DIR: z.string(mustBe("the folder for photos")),
})

type Environment = Record<string, string | undefined>

function parse<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const result = schema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)
  throw new Error([...new Set(faults)].join("\n"))
}

/** What the server needs wherever its mail and photos go. Throws a line for each bad setting. */
export function readSettings(environment: Environment): Settings {
  return parse(settingsSchema, environment)
}

export function readDeploymentSettings(environment: Environment) {
  return parse(deploymentSchema, environment)
}

/** For a setting that is well formed, but fails when it is first used. */
export function blame(names: string) {
  return (error: NodeJS.ErrnoException): never => {
    const reason = error.cause instanceof Error ? error.cause.message : error.message || error.code
    throw new Error(`${names} cannot be used: ${reason}`, { cause: error })
  }
}
