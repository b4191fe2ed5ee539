import { type ActionItemStatus, criteriaOf, type TemplateDetail } from "@jawla/domain"
import { raiseItem } from "./action-items"
import type { Chain, SampleBranch } from "./chain"
import { chance } from "./chance"
import { findingFor, inspect, schedule, submit } from "./visits"

const MONTHS_OF_HISTORY = 6
const MONTHS_OF_ITEMS = 3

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

/** One month's visit to every branch. A recent one has an action item on its first finding. */
export async function makeRound(chain: Chain, template: TemplateDetail, monthsAgo: number) {
  const firstDay = -30 * monthsAgo
  chain.stage.travelTo(firstDay - 7, 9)
  const round = await Promise.all(
    Object.values(chain.branches).map(async (branch, index) => ({
      visit: await schedule(chain, { branch, template, day: firstDay + 2 * index }),
      findings: findingsAt(branch, template, monthsAgo),
      status: monthsAgo === 1 ? RECENT_STATUSES[index % RECENT_STATUSES.length] : undefined,
    })),
  )

  chain.stage.travelTo(firstDay + 30, 0)
  await Promise.all(round.map(({ visit, findings }) => inspect(chain, visit, findings)))
  await Promise.all(round.map(({ visit }) => submit(chain, visit)))

  if (monthsAgo > MONTHS_OF_ITEMS) return
  for (const { visit, findings, status = "verified" } of round) {
    if (findings[0]) await raiseItem(chain, visit, findings[0], status)
  }
}
