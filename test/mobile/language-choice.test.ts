import { expect, test, vi } from "vitest"
import { createStore } from "zustand/vanilla"
import { createLanguageChoice } from "@/services/language-choice"

const settled = () => new Promise((resolve) => setTimeout(resolve))

async function launch({ deviceLocale = "en", stored = new Map(), resumed } = {}) {
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
  }
  const direction = { apply: vi.fn(async () => {}) }
  const workspace = { flush: vi.fn(async () => {}), api: { get: async () => resumed.onServer } }
  const session = createStore(() =>
    resumed
      ? { status: "signed_in", profile: resumed.onDevice, workspace }
      : { status: "signed_out" },
  )
  const connection = createStore(() => ({ online: true }))
  async function updateProfile(change) {
    if (!connection.getState().online) throw new Error("offline")
    Object.assign(session.getState().profile, change)
  }

  const language = createLanguageChoice(
    { storage, direction },
    { session, connection, updateProfile },
    deviceLocale,
  )
  language.start()
  await settled()
  return {
    stored,
    direction,
    workspace,
    shown: language.shown.getState,
    choose: (locale) => language.choose(locale).then(settled),
    signIn(profile) {
      session.setState({ status: "signed_out" })
      return settled(session.setState({ status: "signed_in", profile, workspace }))
    },
    setOnline: (online) => settled(connection.setState({ online })),
  }
}

test.each([
  ["en", "en", "ltr"],
  ["en", "ar", "rtl"],
  ["ar", "en", "ltr"],
  ["ar", "ar", "rtl"],
])("a device in %s starts so, and then keeps a choice of %s", async (deviceLocale, chosen, way) => {
  const first = await launch({ deviceLocale })
  expect(first.shown()).toBe(deviceLocale)
  await first.choose(chosen)

  const next = await launch({ deviceLocale, stored: first.stored })
  expect(next.shown()).toBe(chosen)
  expect(next.direction.apply.mock.calls).toEqual([[way]])
})

test("the profile's language takes over from one that nobody chose", async () => {
  const app = await launch()
  await app.signIn({ id: "omar", locale: "ar" })
  expect(app.shown()).toBe("ar")
})

test("a choice made before sign-in wins, even across its reload, and is saved to the profile", async () => {
  const first = await launch()
  await first.choose("ar")
  const app = await launch({ stored: first.stored })
  const profile = { id: "omar", locale: "en" }
  await app.signIn(profile)
  expect([app.shown(), profile.locale]).toEqual(["ar", "ar"])
})

test("a choice made offline reaches the profile on reconnecting, and a later one elsewhere wins", async () => {
  const app = await launch()
  const profile = { id: "omar", locale: "en" }
  await app.signIn(profile)
  await app.setOnline(false)
  await app.choose("ar")
  expect([app.shown(), profile.locale]).toEqual(["ar", "en"])
  await app.setOnline(true)
  expect(profile.locale).toBe("ar")

  const next = await launch({ stored: app.stored })
  await next.signIn({ ...profile, locale: "en" })
  expect(next.shown()).toBe("en")
})

test.each([
  ["a stale copy of the profile does not undo a choice", "ar"],
  ["a choice made on another device shows from the next launch", "en"],
])("%s", async (_name, onServer) => {
  const first = await launch()
  await first.signIn({ id: "omar", locale: "en" })
  await first.choose("ar")

  const resumed = { onDevice: { id: "omar", locale: "en" }, onServer: { locale: onServer } }
  expect((await launch({ stored: first.stored, resumed })).shown()).toBe("ar")
  expect((await launch({ stored: first.stored, resumed })).shown()).toBe(onServer)
})

test("one person's unsent choice is not given to the next at that tablet", async () => {
  const app = await launch()
  await app.signIn({ id: "omar", locale: "en" })
  await app.setOnline(false)
  await app.choose("ar")
  const layla = { id: "layla", locale: "en" }
  await app.signIn(layla)
  await app.setOnline(true)
  expect([app.shown(), layla.locale]).toEqual(["en", "en"])
})

test("the app is not reloaded over work that could not be saved", async () => {
  const app = await launch()
  await app.signIn({ id: "omar", locale: "en" })
  app.workspace.flush.mockRejectedValue(new Error("full"))
  await expect(app.choose("ar")).rejects.toThrow("full")
  expect(app.direction.apply).not.toHaveBeenCalledWith("rtl")
})
