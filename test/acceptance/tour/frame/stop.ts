import { join } from "node:path"
import type { App } from "../../support/app"
import { findAccessFaults } from "./access-faults"
import { findLayoutFaults } from "./layout-faults"
import { watchActivity } from "./settle"
import { showAs, type View } from "./views"
import { watchWording } from "./wording-faults"

const SCREENSHOT_DIR = join(import.meta.dirname, "../../../../screenshots")
const { SCREENSHOTS, STOP = "" } = process.env

/** `stop` checks the screen as it stands, and adds what is wrong with it to `faults`. */
export function watchStops(
  { page, locale, consoleErrors }: App,
  area: string,
  views: [View, ...View[]],
) {
  const settle = watchActivity(page)
  const wording = watchWording(page)
  const layout = () => page.evaluate(findLayoutFaults)
  const checks = {
    layout,
    contrast: () => findAccessFaults(page, ["color-contrast"]),
    all: async () => [...(await layout()), ...(await findAccessFaults(page)), ...(await wording())],
  }
  const faults: string[] = []
  const chosenViews = views.filter(({ testedIn = locale }) => SCREENSHOTS || testedIn === locale)

  async function examine(name: string, view: View) {
    const label = `${name}.${locale}-${view.name}`
    await showAs(page, view)
    await settle()
    if (SCREENSHOTS) await page.screenshot({ path: join(SCREENSHOT_DIR, area, `${label}.png`) })
    const logged = consoleErrors.splice(0).map((text) => `console error: ${text.slice(0, 300)}`)
    for (const fault of new Set([...(await checks[view.checks]()), ...logged])) {
      faults.push(`${label}: ${fault}`)
    }
  }

  async function stop(name: string) {
    if (new RegExp(STOP).test(name)) for (const view of chosenViews) await examine(name, view)
    await showAs(page, views[0])
    await settle()
  }

  return { stop, faults }
}
