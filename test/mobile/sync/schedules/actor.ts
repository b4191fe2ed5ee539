import { randomUUID } from "node:crypto"
import { errorCodeOf } from "@/services/api/app-error"
import { nameOfPicture, picture } from "../../support/camera"
import type { Field } from "../../support/field"
import { followUpScreen } from "../../support/screens"
import { CRITERIA } from "./steps"

/** Something that the user did. Its number is in its text or its picture, so it can be traced. */
export interface Deed {
  number: number
  device: number
  kind: "edit" | "photo" | "removal" | "item" | "event" | "submit"
  /** What the screen said. It says nothing if the app dies first. */
  shown: "nothing" | "saved" | "not_saved"
  criterion?: number
  verdict?: { value: string | null; rating: number | null }
  clockWasSet?: boolean
  photoId?: string
  itemId?: string
  text?: string
}

export type Actor = ReturnType<typeof createActor>

const NEXT_STATUS = {
  open: "in_progress",
  in_progress: "done",
  done: "reopened",
  reopened: "in_progress",
}
const OUT_OF_ORDER = ["visit_not_started", "photos_missing", "status_changed", "not_found"]

/** Carries out a schedule's steps on one device, and writes down what its user was told. */
export function createActor(
  field: Field,
  gear: Pick<Field, "phone" | "link" | "runner">,
  device: number,
  deeds: Deed[],
) {
  const { phone, link, runner } = gear
  const history = { clockWasSet: false, writesFailed: false, outOfOrder: [] as string[] }

  link.beforeReply = ({ method, path }, { status, body }) => {
    const code = status >= 400 && JSON.parse(String(body)).code
    if (method !== "DELETE" && OUT_OF_ORDER.includes(code))
      history.outOfOrder.push(`${path}: ${code}`)
  }

  function picturesHeld(photoId = "") {
    const paths = phone.files.photoPaths().filter((path) => path.includes(photoId))
    return paths.map((path) => nameOfPicture(phone.files.documents.get(path)))
  }

  function note(details: Omit<Deed, "number" | "device" | "shown">): Deed {
    const deed: Deed = { number: deeds.length, device, shown: "nothing", ...details }
    deeds.push(deed)
    return deed
  }

  async function watch(deed: Deed, saving: Promise<unknown>) {
    try {
      await saving
      deed.shown = "saved"
    } catch (error) {
      if (errorCodeOf(error) !== "storage_failed") throw error
      deed.shown = "not_saved"
    }
  }

  /** As on the screens, a visit is started first, and is read-only once it shows as completed. */
  const inRunner = (act) => async (step) => {
    if (runner.shown()?.status === "scheduled") await runner.start().catch(() => {})
    if (runner.shown()?.status === "in_progress") await act(step)
  }

  const steps = {
    edit: inRunner(({ criterion, choice }) => {
      const verdict = CRITERIA[criterion].max_rating
        ? { value: null, rating: choice % 8 }
        : { value: ["pass", "fail", "na", null][choice % 4], rating: null }
      const deed = note({ kind: "edit", criterion, verdict, clockWasSet: history.clockWasSet })
      const { signals, store } = phone.workspace
      runner.answer(criterion, { ...verdict, observation: `${deed.number}` })
      signals.on("save_state", () => store.state() === "saved" && (deed.shown = "saved"))
    }),

    addPhoto: inRunner(async ({ criterion }) => {
      const deed = note({ kind: "photo", criterion })
      const { added } = await runner.addPhotos(criterion, picture(deed.number))
      phone.camera.putDown()
      deed.shown = added === 1 ? "saved" : "not_saved"
    }),

    removePhoto: inRunner(async ({ choice }) => {
      const photos = CRITERIA.flatMap((_, index) => runner.photosAt(index))
      const photoId = photos[choice % photos.length]?.id
      if (!photoId) return
      const uploaded = field.server.store.photos.get(photoId)
      const text = uploaded ? await field.onServer.nameOf(uploaded) : picturesHeld(photoId)[0]
      await watch(note({ kind: "removal", photoId, text }), runner.removePhoto(photoId))
    }),

    raiseItem: inRunner(({ criterion }) => {
      const id = randomUUID()
      return watch(
        note({ kind: "item", criterion, itemId: id }),
        runner.raiseItem(criterion, { id }),
      )
    }),

    async followUp({ choice }) {
      const raised = deeds.findLast((deed) => deed.kind === "item" && deed.device === device)
      const item = raised?.shown === "saved" && followUpScreen(phone, "action_item", raised.itemId)
      if (!item || !item.shown()) return
      const text = choice % 2 ? NEXT_STATUS[item.shown().status] : `${deeds.length}`
      await watch(
        note({ kind: "event", itemId: item.id, text }),
        choice % 2 ? item.move(text) : item.comment(text),
      )
    },

    submit: inRunner(() => watch(note({ kind: "submit" }), runner.submit())),
    refetch: () => void runner.refetch().catch(() => {}),
    expireTokens: () => field.server.expireTokens(),
    kill: ({ afterSteps }) => (phone.running.stepsLeft = afterSteps),

    setNetwork({ faults, latencyMs }) {
      let turn = 0
      Object.assign(link, { latencyMs, fault: () => faults[turn++ % faults.length] })
      phone.netinfoSays(faults[0] !== "offline")
    },
    failWrites({ count }) {
      phone.storage.failingWrites = count
      history.writesFailed = true
    },
    setClock({ error }) {
      phone.clockError = error
      history.clockWasSet = true
    },
  }

  return {
    ...gear,
    device,
    history,
    picturesHeld,

    async take(step) {
      if (!phone.running.alive) await phone.restart()
      const leaveScreen = phone.workspace.signals.on(`shown:${runner.id}`, () => {})
      await Promise.race([steps[step.kind](step), phone.running.ended])
      leaveScreen()
    },

    /** The faults stop. Nobody taps anything, and netinfo says nothing. */
    async recover() {
      Object.assign(link, { latencyMs: 0, fault: null })
      phone.storage.failingWrites = 0
      phone.running.stepsLeft = Infinity
      if (!phone.running.alive) await phone.restart()
    },
  }
}
