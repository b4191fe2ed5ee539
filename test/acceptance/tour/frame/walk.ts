import { basename } from "node:path"
import { LOCALES, type Role } from "@jawla/domain"
import { TEST_LOGINS } from "../../../../dev/sample/content/people"
import type { Sample } from "../../../../dev/sample/load"
import type { App } from "../../support/app"
import { expect, test } from "../../support/test"
import { readSharedSample, serveSampleCopy } from "./sample"
import { watchStops } from "./stop"
import { VIEWS } from "./views"

interface Walker {
  app: App
  t: App["t"]
  sample: Sample
  stop(name: string): Promise<void>
}

const tour = test.extend({
  apiUrl: async ({ closeInBackground }, provide) => {
    const backend = await serveSampleCopy()
    await provide(backend.url)
    closeInBackground(backend)
  },
})

/** Takes the same steps through the sample chain in each language, on a phone and on a tablet. */
export function walk(title: string, role: Role | null, steps: (walker: Walker) => Promise<void>) {
  for (const locale of LOCALES) {
    for (const size of ["phone", "tablet"] as const) {
      tour(`${title}, ${locale} ${size}`, async ({ launch }, { titlePath: [file = ""] }) => {
        const { sample, password } = await readSharedSample()
        const app = await launch({ locale, size })
        const { stop, faults } = watchStops(app, basename(file, ".tour.ts"), VIEWS[size])
        if (role) await app.signIn({ email: TEST_LOGINS[role], password })
        await steps({ app, t: app.t, sample, stop }).finally(() => expect.soft(faults).toEqual([]))
      })
    }
  }
}
