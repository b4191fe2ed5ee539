import type { Page } from "@playwright/test"
import axe from "axe-core"

/** Axe's serious and critical findings, by all of its rules or by those named. */
export async function findAccessFaults(page: Page, runOnly?: string[]): Promise<string[]> {
  // Injecting axe takes longer than running it, so a page gets it once.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source)
  const options: axe.RunOptions = { runOnly, resultTypes: ["violations"], selectors: false }
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  )
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)
        return `axe ${id}: ${element} (${[...none, ...all, ...any][0]?.message})`
      }),
    )
}
