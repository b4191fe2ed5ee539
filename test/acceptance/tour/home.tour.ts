import { walk } from "./frame/walk"

walk("home and settings", "inspector", async ({ app, t, sample, stop }) => {
  await stop("home")
  if (app.size === "phone") {
    await app.tap(t("navigation.menu"))
    await stop("menu")
  }
  await app.openArea("Settings")
  await stop("settings")

  // One visit's start is refused, and another's waits for a connection.
  const { today, upcoming } = sample.visits
  await app.page.route(`**/visits/${upcoming.id}`, (route) =>
    route.request().method() === "PATCH"
      ? route.fulfill({ status: 422, json: { code: "branch_inactive", message: "" } })
      : route.fallback(),
  )
  await app.openLink(`/visits/${upcoming.id}`)
  await app.tap(t("visits.start"))
  await app.button(t("sync.pillFailed", { failed: 1, waiting: 1 })).waitFor()
  await app.goOffline()
  await app.openLink(`/visits/${today.id}`)
  await app.tap(t("visits.start"))
  await app.tap(t("sync.pillFailed", { failed: 1, waiting: 2 }))
  await stop("queue")

  await app.tap(t("sync.discard.action"))
  await stop("discard-unsent")
  await app.dialog.tap(t("sync.discard.confirm"))
  await app.tap(t("settings.signOut.action"))
  await stop("sign-out-warning")
})
