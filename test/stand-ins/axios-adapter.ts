import axios, {
  type AxiosAdapter,
  AxiosError,
  CanceledError,
  type InternalAxiosRequestConfig,
} from "axios"
import type { Link, Silence } from "./link"
import { toCall } from "./memory-server/messages"

function failAs(silence: Silence, config: InternalAxiosRequestConfig) {
  return new Promise<never>((_resolve, reject) => {
    const fail = (message: string, code: string) =>
      reject(new AxiosError(message, code, config, {}))
    const timeOut = () => fail("timeout exceeded", AxiosError.ECONNABORTED)
    if (silence === "timeout") return timeOut()
    if (silence !== "hang") return fail("Network Error", AxiosError.ERR_NETWORK)
    if (config.timeout) setTimeout(timeOut, config.timeout)
    if (config.signal?.aborted) reject(new CanceledError())
    config.signal?.addEventListener?.("abort", () => reject(new CanceledError()))
  })
}

/** Carries axios's requests over a link with no socket, and fails as its XHR adapter does. */
export function axiosAdapter(link: Link): AxiosAdapter {
  return async (config) => {
    const { method = "get", url, params, headers, data, responseType, validateStatus } = config
    const address = params ? axios.getUri({ url, params }) : String(url)
    const reply = await link.carry(toCall(method, address, headers.get("authorization"), data))
    if (typeof reply === "string") return failAs(reply, config)

    const response = {
      status: reply.status,
      statusText: "",
      headers: reply.contentType ? { "content-type": reply.contentType } : {},
      data: responseType === "arraybuffer" ? Buffer.from(reply.body) : reply.body.toString(),
      config,
    }
    if (!validateStatus || validateStatus(reply.status)) return response
    const code = reply.status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE
    throw new AxiosError(`Request failed with status ${reply.status}`, code, config, {}, response)
  }
}
