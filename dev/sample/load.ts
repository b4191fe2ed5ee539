import type { PhotoStore } from "../../apps/backend/src/media/photo-store"
import type { Settings } from "../../apps/backend/src/settings"
import { foundChain } from "./chain"
import { REQUESTS } from "./content/requests"
import { CHECKLIST, CLOSING_CHECK, FIRST_CHECKLIST, OPENING_DRAFT } from "./content/templates"
import { makeRound } from "./history"
import { mapValues } from "./map-values"
import { raiseRequest } from "./requests"
import { openStage, type Stage } from "./stage"
import { draftTemplate, publishTemplate, publishVersion } from "./templates"
import { planVisits, raiseItems } from "./this-week"

async function playSixMonths(stage: Stage, password: string) {
  stage.travelTo(-200, 9)
  const chain = await foundChain(stage, password)
  const retired = await publishTemplate(chain, FIRST_CHECKLIST)
  const arabicOnly = await publishTemplate(chain, CLOSING_CHECK)
  for (const monthsAgo of [6, 5, 4]) await makeRound(chain, retired, monthsAgo)

  stage.travelTo(-98, 16)
  const published = await publishVersion(chain, retired.id, CHECKLIST)
  for (const monthsAgo of [3, 2, 1]) await makeRound(chain, published, monthsAgo)

  const draft = await draftTemplate(chain, OPENING_DRAFT)
  const visits = await planVisits(chain, published, arabicOnly)
  return {
    people: chain.people,
    branches: chain.branches,
    templates: { retired, published, arabicOnly, draft },
    visits,
    items: await raiseItems(chain, visits.completed),
    requests: await mapValues(REQUESTS, (request) => raiseRequest(chain, request)),
  }
}

interface SampleOptions {
  settings: Settings
  photos: PhotoStore
  /** Everybody's. */
  password: string
}

/** Fills a database through the backend's own routes, and names the records worth looking at. */
export async function loadSample({ settings, photos, password }: SampleOptions) {
  const stage = await openStage(settings, photos)
  return playSixMonths(stage, password).finally(stage.close)
}

export type Sample = Awaited<ReturnType<typeof loadSample>>
