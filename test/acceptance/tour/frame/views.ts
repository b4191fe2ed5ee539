import type { Locale } from "@jawla/domain"
import type { Page } from "@playwright/test"
import { SIZES } from "../../support/device"

export interface View {
  name: string
  viewport: { width: number; height: number }
  /** Everything, or only what this view can break. */
  checks: "all" | "layout" | "contrast"
  dark?: true
  largeText?: true
  /** To keep `npm test` short, the other language gets this view only when screenshots are taken. */
  testedIn?: Locale
}

const { phone, tablet, landscape } = SIZES

/** How each stop is looked at on a device. The walk itself goes on in the first view. */
export const VIEWS = {
  phone: [
    { name: "phone", viewport: phone, checks: "all" },
    { name: "phone-dark", viewport: phone, dark: true, checks: "contrast" },
    {
      name: "phone-large-text",
      viewport: phone,
      largeText: true,
      checks: "layout",
      testedIn: "ar",
    },
    { name: "phone-320", viewport: { ...phone, width: 320 }, checks: "layout", testedIn: "en" },
  ],
  tablet: [
    { name: "tablet", viewport: tablet, checks: "all" },
    { name: "landscape", viewport: landscape, checks: "all" },
    {
      name: "landscape-1366",
      viewport: { ...landscape, width: 1366 },
      checks: "layout",
      testedIn: "en",
    },
  ],
} satisfies Record<string, [View, ...View[]]>

export async function showAs(page: Page, { viewport, dark, largeText }: View): Promise<void> {
  await Promise.all([
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme: dark ? "dark" : "light" }),
    page.evaluate(
      (size) => (document.documentElement.style.fontSize = size),
      largeText ? "200%" : "",
    ),
  ])
}
