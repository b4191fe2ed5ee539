import type { Page } from "@playwright/test"
import { type Size, SIZES } from "../../support/device"
import { findAccessFaults } from "./access-faults"
import { findLayoutFaults } from "./layout-faults"

/** A setting that is switched on at each stop, checked for what it can break, and switched off. */
interface Variation {
  name: string
  set(page: Page, on: boolean): Promise<unknown>
  findFaults(page: Page): Promise<string[]>
}

const layout = (page: Page) => page.evaluate(findLayoutFaults)

const dark: Variation = {
  name: "dark",
  set: (page, on) => page.emulateMedia({ colorScheme: on ? "dark" : "light" }),
  findFaults: (page) => findAccessFaults(page, ["color-contrast"]),
}

const largeText: Variation = {
  name: "large-text",
  set: (page, on) =>
    page.evaluate((size) => (document.documentElement.style.fontSize = size), on ? "200%" : ""),
  findFaults: layout,
}

function width(size: Size, pixels: number): Variation {
  return {
    name: String(pixels),
    set: (page, on) => page.setViewportSize({ ...SIZES[size], ...(on && { width: pixels }) }),
    findFaults: layout,
  }
}

export const VARIATIONS: Record<Size, Variation[]> = {
  phone: [dark, width("phone", 320), largeText],
  tablet: [],
  landscape: [width("landscape", 1366)],
}
