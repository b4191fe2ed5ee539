import { isUtf8 } from "node:buffer"
import { Problem } from "@jawla/domain"
import type { FastifyInstance } from "fastify"
import { unreadable } from "./errors"

/** The largest submit, with 1,000 answers and 10,000 photos, holds about 17,000. */
const MAX_VALUES = 30_000

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[')

/** 16 MB of `{},` parses into hundreds of megabytes, so values are counted before parsing. */
function hasTooManyValues(json: Buffer): boolean {
  let values = 0
  let inString = false
  for (let index = 0; index < json.length && values <= MAX_VALUES; index++) {
    const byte = json[index]
    if (byte === BACKSLASH) index++
    else if (byte === QUOTE) inString = !inString
    else if (!inString && (byte === COMMA || byte === BRACE || byte === BRACKET)) values++
  }
  return values > MAX_VALUES
}

export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error")
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (request, body, done) => {
    // HTTP clients label even an empty body, each in its own way.
    if (body.length === 0) return done(null, undefined)
    if (request.mediaType !== "application/json") {
      return done(unreadable("Content-Type must be application/json"))
    }
    if (!isUtf8(body)) return done(unreadable("Body is not UTF-8"))
    if (body.length > MAX_VALUES && hasTooManyValues(body)) return done(new Problem("too_large"))
    void parseJson(request, body.toString(), done)
  })
}
