import { once } from "node:events"
import { Agent, request } from "node:http"

/** Sends the first half of a photo's form, once the server has taken the request in. */
export async function beginUpload(url: string, token: string, form: FormData) {
  const encoded = new Response(form)
  const bytes = Buffer.from(await encoded.arrayBuffer())
  const upload = request(`${url}/photos`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": encoded.headers.get("content-type"),
      "content-length": bytes.length,
      expect: "100-continue",
    },
  })
  const status = once(upload, "response").then(
    ([response]) => response.resume().statusCode,
    () => "no reply",
  )
  await once(upload, "continue")
  await new Promise((resolve) => upload.write(bytes.subarray(0, bytes.length / 2), resolve))

  return {
    status,
    finish: () => upload.end(bytes.subarray(bytes.length / 2)),
    abandon: () => upload.destroy(),
  }
}
