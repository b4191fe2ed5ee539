import fc from "fast-check"
import { expect, test } from "vitest"
import { setUpField } from "../../support/field"
import { MINUTE, SECOND, wait } from "../../support/time"
import { createActor, type Deed } from "./actor"
import {
  expectNothingDoubled,
  expectNothingLost,
  expectSameScore,
  expectSyncedToBeTrue,
} from "./promises"
import { CRITERIA, schedules } from "./steps"

const numRuns = Number(process.env.SYNC_SCHEDULES ?? 200)
const seed = Number(process.env.SYNC_SEED ?? 1)

async function play(schedule) {
  const field = await setUpField(CRITERIA)
  const deeds: Deed[] = []
  const actors = [field, await field.addPhone()].map((gear, device) =>
    createActor(field, gear, device, deeds),
  )

  for (const step of schedule) {
    await actors[step.device].take(step)
    await wait(step.pause)
    for (const actor of actors) await expectSyncedToBeTrue(field, actor, deeds)
  }

  for (const actor of actors) await actor.recover()
  await wait(6 * MINUTE, 2 * SECOND)
  await expectNothingDoubled(field, deeds)
  for (const actor of actors) {
    await expectNothingLost(field, actor, deeds)
    await actor.phone.restart()
    await expectNothingLost(field, actor, deeds)
    await expectSameScore(field, actor)
    actor.phone.kill()
  }
  return actors.some(({ runner }) => runner.lateWork().length > 0)
    ? "late work"
    : field.onServer.visit().status
}

test(
  `two devices lose and double nothing through ${numRuns} schedules of work and faults`,
  { timeout: numRuns * SECOND },
  async () => {
    const endings = new Set<string>()
    const property = fc.asyncProperty(
      schedules,
      async (schedule) => void endings.add(await play(schedule)),
    )
    await fc.assert(property, { numRuns, seed })

    expect([...endings]).toEqual(expect.arrayContaining(["in_progress", "completed", "late work"]))
  },
)
