export interface Call {
  method: string
  path: string
  query: Record<string, string>
  token: string | undefined
  /** Parsed JSON, or a form's fields by name. */
  body: any
}

export interface Reply {
  status: number
  contentType?: string
  body: string | Buffer
}

function parseBody(body: FormData | string | undefined): unknown {
  if (body instanceof FormData) return Object.fromEntries(body)
  try {
    return body ? JSON.parse(body) : undefined
  } catch {
    // No route's schema accepts bare text, so this is refused as malformed.
    return body
  }
}

export function toCall(
  method: string,
  url: string,
  authorization: unknown,
  body: FormData | string | undefined,
): Call {
  const { pathname, searchParams } = new URL(url, "http://localhost")
  return {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    token: /^Bearer (.+)/.exec(String(authorization))?.[1],
    body: parseBody(body),
  }
}

export function jsonReply(status: number, body: unknown): Reply {
  return { status, contentType: "application/json; charset=utf-8", body: JSON.stringify(body) }
}
