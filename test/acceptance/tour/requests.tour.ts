import { containing } from "../support/controls"
import { testPhotos } from "../support/photos"
import { walk } from "./frame/walk"

walk("requests and photos", "operations", async ({ app, t, sample, stop }) => {
  await app.openArea("Requests")
  await stop("list")
  await app.row(sample.requests.inProgress.title).click()
  await stop("detail")

  await app.openLink("/request-form?type=maintenance")
  await app.tap(t("common.save"))
  await stop("form")

  await app.tap(t("photos.add"))
  await stop("photo-source")
  await app.supplyFiles(app.dialog.button(t("photos.fromGallery")), await testPhotos(2))
  await app.tap(containing(t("photos.position", { number: 2, total: 2 })))
  await stop("photo-viewer")
  await app.dialog.tap(t("photos.remove.action"))
  await stop("photo-removal")
  await app.dialog.tap(t("common.cancel"))
  await app.dialog.tap(t("common.close"))

  await app.denyCamera()
  await app.tap(t("photos.add"))
  await stop("camera-denied")
})
