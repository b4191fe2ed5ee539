import { expect, test, vi } from "vitest"
import { createDraftKeeper } from "@/lib/draft-keeper"

function setUp() {
  const stored = new Map()
  const store = {
    read: async (name) => stored.get(name) ?? null,
    write: vi.fn(async (name, value) => void stored.set(name, value)),
    remove: async (name) => void stored.delete(name),
  }
  return { stored, store, drafts: createDraftKeeper(store) }
}

test("a burst of typing is written once, by itself", async () => {
  const { stored, store, drafts } = setUp()
  for (const title of ["L", "Le", "Leak"]) drafts.keep("form", { title })
  await expect.poll(() => stored.get("form")).toEqual({ title: "Leak" })
  expect(store.write).toHaveBeenCalledOnce()
})

test("a draft that could not be written is still read, and goes with the next flush", async () => {
  const { stored, store, drafts } = setUp()
  store.write.mockRejectedValueOnce(new Error("full"))
  drafts.keep("form", { title: "Leak" })
  await expect(drafts.flush()).rejects.toThrow("full")
  expect(await drafts.read("form")).toEqual({ title: "Leak" })
  await drafts.flush()
  expect(stored.get("form")).toEqual({ title: "Leak" })
})

test("a draft forgotten while it is being written does not come back", async () => {
  const { stored, store, drafts } = setUp()
  store.write.mockImplementationOnce(async (name, value) => {
    drafts.forget(name)
    stored.set(name, value)
  })
  drafts.keep("form", { title: "Leak" })
  await drafts.flush()
  expect(await drafts.read("form")).toBeNull()
  await expect.poll(() => stored.size).toBe(0)
})
