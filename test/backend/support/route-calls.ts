import { randomUUID } from "node:crypto"
import { send } from "../../support/api"
import { photoForm } from "../../support/photos"
import { JPEG } from "./chain"

/** The server's own routes, as in `GET /visits/{id}`, each with its OpenAPI operation. */
export async function readRoutes(backend) {
  const { body } = await send(backend, { method: "GET", url: "/openapi.json" })
  return Object.fromEntries(
    Object.entries(body.paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  )
}

export const callOf = (row, ids) => row.call({ fresh: randomUUID(), ...ids })

function encode(route, body) {
  if (body === undefined) return undefined
  if (route === "POST /photos" && body?.constructor === Object) return photoForm(body, JPEG)
  return new Blob([JSON.stringify(body)], { type: "application/json" })
}

export function urlOf(route, { id, query }) {
  const path = route.split(" ")[1].replace("{id}", encodeURIComponent(id?.toWellFormed()))
  return query ? `${path}?${new URLSearchParams(query)}` : path
}

export function sendCall(backend, member, route, call) {
  return send(backend, {
    method: route.split(" ")[0],
    url: urlOf(route, call),
    body: encode(route, call.body),
    token: member?.tokens.access_token,
  })
}
