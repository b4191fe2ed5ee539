import { join } from "node:path"
import type { App } from "../../support/app"
import { findAccessFaults } from "./access-faults"
import { findLayoutFaults } from "./layout-faults"
import { watchActivity } from "./settle"
import { VARIATIONS } from "./variations"
import { watchWording } from "./wording-faults"

const SCREENSHOT_DIR = join(import.meta.dirname, "../../../../screenshots")
const { SCREENSHOTS, STOP = "" } = process.env

/** `stop` checks the screen as it stands, and adds what is wrong with it to `faults`. */
export function watchStops({ page, locale, size, consoleErrors }: App, area: string) {
  const settle = watchActivity(page)
  const findWordingFaults = watchWording(page)
  const faults: string[] = []

  async function examine(view: string, findFaults: () => Promise<string[]>) {
    await settle()
    if (SCREENSHOTS) await page.screenshot({ path: join(SCREENSHOT_DIR, area, `${view}.png`) })
    for (const fault of new Set(await findFaults())) faults.push(`${view}: ${fault}`)
  }

  async function stop(name: string) {
    if (!new RegExp(STOP).test(name)) return settle()
    const view = `${name}.${locale}-${size}`
    await examine(view, async () => [
      ...(await page.evaluate(findLayoutFaults)),
      ...(await findAccessFaults(page)),
      ...(await findWordingFaults()),
      ...consoleErrors.splice(0).map((text) => `console error: ${text.slice(0, 300)}`),
    ])
    for (const variation of VARIATIONS[size]) {
      await variation.set(page, true)
      await examine(`${view}-${variation.name}`, () => variation.findFaults(page))
      await variation.set(page, false)
    }
    if (VARIATIONS[size].length > 0) await settle()
  }

  return { stop, faults }
}
