// What the app promises, checked against the server's own records.
import { criteriaOf, scoreOf } from "@jawla/domain"
import { expect } from "vitest"
import type { Field } from "../../support/field"
import type { Actor, Deed } from "./actor"

async function uploadsOf({ server, onServer }: Field, deed: Deed) {
  const photos = [...server.store.photos.values()]
  const names = await Promise.all(photos.map(onServer.nameOf))
  return photos.filter((_, index) => names[index] === `${deed.number}`)
}

const timelineOf = ({ server }: Field, itemId: string) =>
  server.store.timeline
    .where((event) => event.parent_id === itemId)
    .map((event) => event.to_status ?? event.body)

function editArrived({ onServer }: Field, deed: Deed, deeds: Deed[]): boolean {
  const answer = onServer.answerAt(deed.criterion)
  const winner = answer?.observation && deeds[Number(answer.observation)]
  if (!winner) return false
  expect(answer).toMatchObject(winner.verdict)
  if (winner.number >= deed.number) return true
  // A clock that was changed may decide between edits of which neither knew of the other.
  const unrelated = winner.device !== deed.device || winner.shown !== "saved"
  return unrelated && deeds.some((edit) => edit.criterion === deed.criterion && edit.clockWasSet)
}

async function hasArrived(field: Field, actor: Actor, deed: Deed, deeds: Deed[]) {
  const { server, onServer, visit } = field
  switch (deed.kind) {
    case "edit":
      return editArrived(field, deed, deeds)
    case "photo": {
      const [upload] = await uploadsOf(field, deed)
      if (upload) return upload.owner_id === onServer.answerAt(deed.criterion).id
      const removals = deeds.filter(
        ({ kind, shown }) => kind === "removal" && shown !== "not_saved",
      )
      return removals.some(({ text }) => text === `${deed.number}`)
    }
    case "removal":
      return !server.store.photos.has(deed.photoId)
    case "item": {
      const item = server.store.actionItems.get(deed.itemId)
      return (
        item?.visit_id === visit.id &&
        item.criterion_id === actor.runner.owner(deed.criterion).criterion_id
      )
    }
    case "event":
      return timelineOf(field, deed.itemId).includes(deed.text)
    case "submit":
      return onServer.visit().status === "completed"
  }
}

function isHeldAsFailed({ runner, phone, picturesHeld }: Actor, deed: Deed): boolean {
  const late = runner
    .lateWork()
    .find((work) => work.criterion_id === runner.owner(deed.criterion ?? 0).criterion_id)
  if (deed.kind === "edit")
    return Boolean(late?.observation) && Number(late.observation) >= deed.number
  if (deed.kind === "photo")
    return late?.photos.length > 0 && picturesHeld().includes(`${deed.number}`)
  const refusedRemovals = phone.workspace.queue
    .failures()
    .filter(({ kind }) => kind === "photo_removal")
  return refusedRemovals.some(({ photo }) => photo.id === deed.photoId)
}

async function missingDeeds(field: Field, actor: Actor, deeds: Deed[]) {
  const missing = []
  for (const deed of deeds.filter(
    ({ device, shown }) => device === actor.device && shown === "saved",
  )) {
    if (!(await hasArrived(field, actor, deed, deeds))) missing.push(deed)
  }
  return missing
}

/** Holds at every moment. */
export async function expectSyncedToBeTrue(field: Field, actor: Actor, deeds: Deed[]) {
  const { phone } = actor
  if (!phone.running.alive || phone.workspace.queue.counts().waiting > 0) return
  expect(await missingDeeds(field, actor, deeds), "missing though shown as synced").toEqual([])
}

export async function expectNothingLost(field: Field, actor: Actor, deeds: Deed[]) {
  const { runner, phone, history } = actor
  const missing = await missingDeeds(field, actor, deeds)
  expect(
    missing.filter((deed) => !isHeldAsFailed(actor, deed)),
    "lost",
  ).toEqual([])

  // Only the other device's submit can make work too late, and nothing else may be left over.
  const overtaken = deeds.some(({ kind, device }) => kind === "submit" && device !== actor.device)
  const tooLate = overtaken && runner.queueRow()?.failure?.code === "visit_completed"
  expect(phone.workspace.queue.counts().waiting, "left waiting").toBe(tooLate ? 1 : 0)
  if (!history.writesFailed && !overtaken) expect(history.outOfOrder, "out of order").toEqual([])
}

export async function expectNothingDoubled(field: Field, deeds: Deed[]) {
  const atMost = (deed: Deed) => (deed.shown === "not_saved" ? 0 : 1)
  for (const deed of deeds.filter(({ kind }) => kind === "photo")) {
    expect((await uploadsOf(field, deed)).length, "photos").toBeLessThanOrEqual(atMost(deed))
  }
  for (const id of field.server.store.actionItems.keys()) {
    const [raised, ...events] = deeds.filter((deed) => deed.itemId === id && atMost(deed) > 0)
    expect(raised?.kind).toBe("item")
    const story = events.map(({ text, shown }) => (shown === "saved" ? `${text};` : `(${text};)?`))
    const told = timelineOf(field, id).map((text) => `${text};`)
    expect(told.join("")).toMatch(new RegExp(`^${story.join("")}$`))
  }
}

export async function expectSameScore({ onServer, template }: Field, { runner }: Actor) {
  await runner.refetch()
  const criteria = criteriaOf(template)
  const verdicts = new Map(criteria.map(({ id }, index) => [id, runner.answerAt(index)]))
  const { status, score } = onServer.visit()
  expect(runner.shown()).toMatchObject({ status, score })
  if (status === "completed") expect(scoreOf(criteria, (id) => verdicts.get(id))).toBe(score)
}
