import { expect, type Page, type Request } from "@playwright/test"

/** Runs in the page: whether a few frames go by with nothing loading, moving or changing. */
async function isStill(): Promise<boolean> {
  let changed = false
  const noteChange = () => (changed = true)
  const observer = new MutationObserver(noteChange)
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  })
  addEventListener("scroll", noteChange, true)
  for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame)
  removeEventListener("scroll", noteChange, true)
  observer.disconnect()

  const loading = [
    ...document.querySelectorAll("[aria-busy=true]"),
    ...[...document.images].filter(
      (image) => !image.complete && image.getBoundingClientRect().top < innerHeight,
    ),
  ]
  const moving = document
    .getAnimations()
    .some(
      ({ playState, effect }) => playState === "running" && effect?.getTiming().iterations === 1,
    )
  const waiting =
    document.fonts.status === "loading" ||
    loading.some((part) => part.checkVisibility({ visibilityProperty: true }))
  return !changed && !moving && !waiting
}

/** Gives a function that waits until the screen has finished loading and drawing. */
export function watchActivity(page: Page) {
  const underWay = new Set<Request>()
  page.on("request", (request) => request.resourceType() === "xhr" && underWay.add(request))
  page.on("requestfinished", (request) => underWay.delete(request))
  page.on("requestfailed", (request) => underWay.delete(request))
  page.on("domcontentloaded", () => underWay.clear())

  const isSettled = async () => (await page.evaluate(isStill)) && underWay.size === 0
  return () => expect.poll(isSettled, { message: "the screen settles", intervals: [0] }).toBe(true)
}
