/** Calls the API as one user. A reply is `{ status, headers, body }`, whatever its status. */
export function createClient(url: string, accessToken?: string) {
  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob)
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    })
    return {
      status: response.status,
      headers: response.headers,
      body: response.headers.get("content-type")?.includes("json")
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    }
  }
  const send =
    (method: string) =>
    (path: string, body?: unknown, headers = {}) =>
      request(method, path, body, headers)
  return {
    request,
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
  }
}

/** The body of a reply that must be a success. */
export async function ok(reply) {
  const { status, body } = await reply
  if (status >= 300) throw new Error(`Expected a success, got ${status} ${JSON.stringify(body)}`)
  return body
}
