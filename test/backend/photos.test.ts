import { randomUUID } from "node:crypto"
import { readdir, rm } from "node:fs/promises"
import { join } from "node:path"
import sharp from "sharp"
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest"
import { idsOf, outcome } from "../contract/replies"
import { createWorld } from "../contract/world"
import { startBackend } from "../support/backend"
import { drawPhoto, photoForm } from "../support/photos"

let backend, world, manager, request, jpeg, earlierFiles
beforeAll(async () => {
  backend = await startBackend()
  world = await createWorld(backend)
  manager = world.manager
  jpeg = await drawPhoto()
})
beforeEach(async () => {
  request = await manager.api.post("/requests", world.requestBody(await world.managedBranch()))
  earlierFiles = await storedFiles()
})
afterAll(() => backend.close())

const storedFiles = async () =>
  (await readdir(backend.photoDir, { recursive: true })).filter((name) => name.includes("."))
const newFiles = async () => (await storedFiles()).filter((name) => !earlierFiles.includes(name))
const heldIds = async () => idsOf((await manager.api.get(`/requests/${request.id}`)).photos)

function upload({ bytes = jpeg, by = manager, ...fields } = {}) {
  return by.api.attempt(
    "POST",
    "/photos",
    photoForm({ id: randomUUID(), owner_type: "request", owner_id: request.id, ...fields }, bytes),
  )
}

describe("an upload is refused, and leaves no file,", () => {
  test.each([
    ["empty", () => Buffer.alloc(0)],
    ["a PNG", () => drawPhoto({ format: "png" })],
    ["cut off within its header", () => jpeg.subarray(0, 40)],
    ["cut off within its picture", () => jpeg.subarray(0, -200)],
    [
      "cut off, with an end marker in its header",
      () => Buffer.concat([Buffer.from("ffd8ffe50004ffd9", "hex"), jpeg.subarray(2, -200)]),
    ],
  ])("when it is %s", async (_name, bytesOf) => {
    expect(await outcome(upload({ bytes: await bytesOf() }))).toBe("415 not_jpeg")
    expect(await newFiles()).toEqual([])
  })

  test("when its owner is of another type, or not the caller's to see", async () => {
    expect(await outcome(upload({ owner_type: "action_item" }))).toBe("404 not_found")
    expect(await outcome(upload({ by: world.otherManager }))).toBe("404 not_found")
    expect(await newFiles()).toEqual([])
  })

  test.each([
    ["has no boundary", "multipart/form-data", "x"],
    [
      "breaks off",
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    ],
    ["is JSON", "application/json", "{}"],
  ])("when its form %s", async (_name, type, body) => {
    const headers = { authorization: `Bearer ${manager.tokens.access_token}`, "content-type": type }
    const reply = await fetch(`${backend.url}/photos`, { method: "POST", headers, body })
    expect([reply.status, (await reply.json()).code]).toEqual([400, "invalid_input"])
    expect(await newFiles()).toEqual([])
  })
})

test("an id that is sent again, by anyone, never replaces the photo", async () => {
  const { body: photo } = await upload()
  const again = { id: photo.id, bytes: await drawPhoto({ width: 90 }) }
  expect((await upload(again)).body).toEqual(photo)
  expect(await outcome(upload({ ...again, by: world.operations }))).toBe("404 not_found")
  const other = await manager.api.post("/requests", world.requestBody(request.branch))
  expect(await outcome(upload({ ...again, owner_id: other.id }))).toBe("404 not_found")
  expect(jpeg.equals(await manager.api.get(`/photos/${photo.id}`))).toBe(true)
  expect(await newFiles()).toEqual([photo.storage_key])
})

test("an upload without an id is still known when it is repeated", async () => {
  const form = photoForm({ owner_type: "request", owner_id: request.id }, jpeg)
  const photo = await manager.api.post("/photos", form)
  expect(await manager.api.post("/photos", form)).toEqual(photo)
  expect(await heldIds()).toEqual([photo.id])
})

test("a removal frees a place, and takes the photo's files with it", async () => {
  const [{ body: first }] = await Promise.all(Array.from({ length: 10 }, () => upload()))
  expect(await outcome(upload())).toBe("422 too_many_photos")
  expect(await outcome(upload({ id: first.id }))).toBe("201")
  await manager.api.get(`/photos/${first.id}?size=thumb`)
  await manager.api.delete(`/photos/${first.id}`)
  expect(await newFiles()).toHaveLength(9)
  expect(await outcome(upload())).toBe("201")
})

test("a removal that comes first binds only its own user's photo", async () => {
  const [own, other] = [randomUUID(), randomUUID()]
  await manager.api.attempt("DELETE", `/photos/${own}`)
  await world.outsider.api.attempt("DELETE", `/photos/${other}`)
  await upload({ id: own })
  const { body: kept } = await upload({ id: other })
  expect(await heldIds()).toEqual([other])
  expect(await newFiles()).toEqual([kept.storage_key])
})

describe("a thumbnail", () => {
  const thumbnailOf = ({ id }) => manager.api.get(`/photos/${id}?size=thumb`)

  test("is upright, like the photo's stated size, and holds no location", async () => {
    const { body: photo } = await upload({ bytes: await drawPhoto({ orientation: 6 }) })
    expect(photo).toMatchObject({ width: 480, height: 640 })
    const { width, height, exif } = await sharp(await thumbnailOf(photo)).metadata()
    expect([width, height, exif]).toEqual([240, 320, undefined])
  })

  test("is made on first request, and kept", async () => {
    const { body: photo } = await upload()
    expect(await newFiles()).toEqual([photo.storage_key])
    const [thumbnail] = await Promise.all([thumbnailOf(photo), thumbnailOf(photo)])
    await rm(join(backend.photoDir, photo.storage_key))
    expect(await thumbnailOf(photo)).toEqual(thumbnail)
    expect(await newFiles()).toHaveLength(1)
  })
})
