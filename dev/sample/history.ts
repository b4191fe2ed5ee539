import { type ActionItemStatus, criteriaOf, type TemplateDetail } from "@jawla/domain"
import { raiseItem } from "./action-items"
import type { Chain, SampleBranch } from "./chain"
import { chance } from "./chance"
import { findingFor, inspect, schedule, submit } from "./visits"

const MONTHS_OF_HISTORY = 6

const RECENT_STATUSES: ActionItemStatus[] = [
  "verified",
  "done",
  "open",
  "in_progress",
  "verified",
  "reopened",
]

function findingsAt(
  { code, risk: [then, now] }: SampleBranch,
  template: TemplateDetail,
  monthsAgo: number,
) {
  const risk = now + ((then - now) * (monthsAgo - 1)) / (MONTHS_OF_HISTORY - 1)
  // Half of the luck is the branch's own in every month, so its weak spots come up again.
  const luck = (about: string) =>
    chance(code, about, chance(about, code, monthsAgo) < 0.5 ? "always" : monthsAgo)
  return criteriaOf(template)
    .flatMap((criterion) => findingFor(criterion) ?? [])
    .filter((finding) => luck(finding.seen.en) < risk)
}

/** One month's visit to every branch, of late with an action item on its first finding. */
export async function makeRound(chain: Chain, template: TemplateDetail, monthsAgo: number) {
  for (const [index, branch] of Object.values(chain.branches).entries()) {
    const visit = await schedule(chain, { branch, template, day: -30 * monthsAgo + 2 * index })
    const findings = findingsAt(branch, template, monthsAgo)
    await inspect(chain, visit, findings)
    await submit(chain, visit)

    const status = monthsAgo === 1 && RECENT_STATUSES[index % RECENT_STATUSES.length]
    if (findings[0] && monthsAgo <= 3)
      await raiseItem(chain, visit, findings[0], status || "verified")
  }
}
