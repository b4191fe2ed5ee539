import type { SignedIn } from "@jawla/domain"
import type { Target } from "./target"

/** One request as it is given. The body is parsed JSON, or else the bytes. */
export async function send(
  { http }: Target,
  { method, url, body, token }: { method: string; url: string; body?: unknown; token?: string },
) {
  const { status, headers, data } = await http.request({
    method,
    url,
    data: body,
    headers: {
      authorization: token && `Bearer ${token}`,
      // Without this, axios calls an empty body a form.
      ...(body === undefined && { "content-type": false }),
    },
    responseType: "arraybuffer",
    validateStatus: null,
  })
  const contentType = String(headers["content-type"])
  return { status, contentType, body: contentType.includes("json") ? JSON.parse(data) : data }
}

/** Calls as a signed-in person, or as nobody. Only `attempt` does not throw on a refusal. */
export function createApi(target: Target, signedIn?: SignedIn) {
  let token = signedIn?.access_token

  async function attempt(method: string, url: string, body?: unknown) {
    const reply = await send(target, { method, url, body, token })
    if (reply.status !== 401 || !signedIn) return reply
    const { refresh_token } = signedIn
    const refresh = { method: "POST", url: "/auth/refresh", body: { refresh_token } }
    token = (await send(target, refresh)).body.access_token
    return send(target, { method, url, body, token })
  }

  const demand = (method: string) => async (url: string, body?: unknown) => {
    const reply = await attempt(method, url, body)
    if (reply.status < 300) return reply.body
    throw new Error(`${method} ${url} gave ${reply.status}: ${JSON.stringify(reply.body)}`)
  }

  return {
    attempt,
    get: demand("GET"),
    post: demand("POST"),
    put: demand("PUT"),
    patch: demand("PATCH"),
    delete: demand("DELETE"),
  }
}
