/** Calls the API as one person, and throws on any refusal. */
export function createClient(url: string, accessToken?: string) {
  const send =
    (method: string) =>
    async (path: string, body: object = {}): Promise<unknown> => {
      const isForm = body instanceof FormData
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(!isForm && { "content-type": "application/json" }),
        },
        body: isForm ? body : JSON.stringify(body),
      })
      const text = await response.text()
      if (!response.ok) throw new Error(`The sample chain's ${method} ${path} failed: ${text}`)
      return text && JSON.parse(text)
    }
  return { post: send("POST"), put: send("PUT"), patch: send("PATCH") }
}

export type Client = ReturnType<typeof createClient>
