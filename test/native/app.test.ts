import { randomUUID } from "node:crypto"
import * as ImagePicker from "expo-image-picker"
import { AccessibilityInfo, Dimensions, Linking, Platform, StyleSheet } from "react-native"
import {
  act,
  configure,
  fireEvent,
  getWarnings,
  screen,
  waitFor,
} from "react-native-css-interop/test"
import { i18n } from "@/lib/i18n"
import { FONTS } from "@/lib/theme"
import { createLink } from "../stand-ins/link"
import { createMemoryServer } from "../stand-ins/memory-server/server"
import { createOrganization } from "../support/organization"
import { inProcess } from "../support/target"
import { disk } from "./phone/file-system"
import { followLink, launch } from "./phone/launch"

configure({ asyncUtilTimeout: 30_000 })

const measured = new WeakSet()

/** Nothing is laid out here, so each view that waits for its size is given the window's. */
function layOut() {
  const layout = { x: 0, y: 0, ...Dimensions.get("window") }
  const waiting = screen.root.findAll(
    (view) => view.type === "View" && view.props.onLayout && !measured.has(view),
  )
  const reports = waiting.map((view) => measured.add(view) && view.props.onLayout)
  return act(async () =>
    reports.forEach((report) => report({ nativeEvent: { layout }, persist() {} })),
  )
}

async function press(name, role = "button") {
  await layOut()
  const controls = await screen.findAllByRole(role, { name })
  await act(async () => fireEvent.press(controls.at(-1)))
}

/** Does what iOS does once a sheet has slid away. */
function finishClosingSheets() {
  const closed = screen.root.findAll(({ props }) => props.visible === false && props.onDismiss, {
    deep: false,
  })
  if (Platform.OS === "ios") act(() => closed.forEach(({ props }) => props.onDismiss()))
}

describe.each([
  { name: "an English phone", locale: "en", width: 390, height: 844 },
  { name: "an Arabic tablet", locale: "ar", width: 1180, height: 820 },
])("the shipped app on $name", (device) => {
  const t = i18n.getFixedT(device.locale)
  let link, operations, inspector, branch, template, visit, errors

  beforeAll(async () => {
    const server = createMemoryServer({ now: Date.now })
    const org = await createOrganization(inProcess(server), { locale: device.locale })
    link = createLink(server)
    operations = org.operations
    inspector = await org.addMember("inspector", { locale: device.locale })
    branch = await org.addBranch()
    template = await org.addTemplate([
      [{ weight: 2 }, { answer_type: "rating", max_rating: 4, weight: 3 }],
    ])
    visit = await org.addVisit({ branch, template, inspector })
  })

  beforeEach(() => {
    errors = jest
      .spyOn(console, "error")
      .mockClear()
      .mockImplementation(() => {})
  })

  afterEach(() => {
    // Replies from the server arrive outside `act`, as they must.
    expect(errors.mock.calls.filter(([message]) => !String(message).includes("act("))).toEqual([])
    const droppedStyles = [...getWarnings()].filter(
      ([, [{ property }]]) => !property.startsWith("-"),
    )
    expect(droppedStyles).toEqual([])
  })

  async function signIn({ email, password }) {
    await launch({ ...device, link })
    fireEvent.changeText(await screen.findByLabelText(t("account.email")), email)
    fireEvent.changeText(screen.getByLabelText(t("account.password")), password)
    await press(t("account.signIn.title"))
    await screen.findByRole("heading", { name: t("navigation.Home") })
  }

  async function signOut() {
    await followLink("settings")
    await press(t("settings.signOut.action"))
    await press(t("settings.signOut.action"))
    finishClosingSheets()
    await screen.findByLabelText(t("account.password"))
  }

  test("opens in the device's language, styled and turned its way", async () => {
    await launch({ ...device, link })
    await press(t("account.invitation.link"))
    const intro = await screen.findByText(t("account.invitation.intro"))
    expect(StyleSheet.flatten(intro.props.style)).toMatchObject({
      fontFamily: FONTS.normal,
      // A phone swaps a text's left and right itself.
      textAlign: "left",
    })
    const arrow = screen.getByRole("button", { name: t("common.back") }).findByType("Text")
    expect(StyleSheet.flatten(arrow.props.style).transform).toEqual(
      device.locale === "ar" ? [{ scaleX: -1 }] : undefined,
    )
  })

  test("tells VoiceOver, which has no live regions, that a form was refused", async () => {
    AccessibilityInfo.announceForAccessibility.mockClear()
    await launch({ ...device, link })
    await press(t("account.signIn.title"))
    await screen.findByText(t("validation.seeFields"))
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
      Platform.OS === "ios" ? [t("validation.seeFields")] : [],
    )
  })

  test("sends a visit that was done offline, with its score and photo", async () => {
    await signIn(inspector)
    await followLink(`visits/${visit.id}`)
    await screen.findByRole("button", { name: t("visits.start") })
    link.fault = "offline"

    await press(t("visits.start"))
    await press(t("assessment.answers.pass"), "radio")
    await press(device.locale === "ar" ? "٢" : "2", "radio")
    disk.files.set("file:///cache/camera.heic", { width: 4032, height: 3024 })
    ImagePicker.launchCameraAsync.mockResolvedValue({
      assets: [{ uri: "file:///cache/camera.heic" }],
    })
    await press(t("assessment.addPhoto"))
    await press(t("photos.takePhoto"))
    finishClosingSheets()
    await screen.findAllByLabelText(new RegExp(t("photos.states.local")))
    await press(t("assessment.submit"))

    link.fault = null
    await press(t("report.submit"))
    await waitFor(async () => {
      const { score, answers } = await operations.api.get(`/visits/${visit.id}`)
      expect(score).toBe(70)
      expect(answers.flatMap(({ photos }) => photos)).toHaveLength(1)
    })
    await signOut()
  })

  test("draws every screen of operations", async () => {
    const followUp = () => ({
      id: randomUUID(),
      branch_id: branch.id,
      title: "Seal",
      priority: "low",
    })
    const assigned = { assignee_id: operations.id, due_date: visit.planned_date }
    const item = await operations.api.post("/action-items", { ...followUp(), ...assigned })
    const request = await operations.api.post("/requests", { ...followUp(), type: "task" })
    const records = {
      visits: visit,
      "action-items": item,
      requests: request,
      branches: branch,
      templates: template,
      users: inspector,
    }
    const forms = [
      "visit-form",
      "action-item-form",
      "request-form",
      "branch-form",
      "template-editor",
      "user-form",
    ]
    const paths = Object.entries(records).flatMap(([list, { id }]) => [list, `${list}/${id}`])

    await signIn(operations)
    for (const path of [...paths, ...forms]) {
      await followLink(path)
      const isLoading = () => screen.root.findAllByProps({ "aria-busy": true }).length > 0
      await waitFor(() => expect([path, isLoading()]).toEqual([path, false]))
      await layOut()
      expect(screen.queryByRole("heading", { name: t("navigation.Home") })).toBeNull()
    }
    await signOut()
  })

  test("leads from a denied camera to the gallery, and from a denied gallery to settings", async () => {
    const denied = { status: "denied", granted: false, canAskAgain: true }
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue(denied)
    ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error("Restricted"))
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue()
    await signIn(operations)
    await followLink("request-form")

    await press(t("photos.add"))
    await layOut()
    await screen.findByText(t("photos.cameraDenied"))
    await press(t("photos.fromGallery"))
    finishClosingSheets()
    await waitFor(() => layOut().then(() => screen.getByText(t("photos.bothDenied"))))
    await press(t("photos.openSettings"))
    finishClosingSheets()
    expect(openSettings).toHaveBeenCalledTimes(1)

    ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: "granted", granted: true })
    disk.files.set("file:///cache/gallery.png", { width: 800, height: 600 })
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ uri: "file:///cache/gallery.png" }],
    })
    await press(t("photos.add"))
    await press(t("photos.fromGallery"))
    finishClosingSheets()
    const first = t("photos.position", { number: 1, total: 1 })
    await press(first)
    await press(t("photos.zoomIn"))
    await screen.findByRole("button", { name: t("photos.zoomOut") })
    await press(t("photos.remove.action"))
    await press(t("common.remove"))
    finishClosingSheets()
    await waitFor(() => expect(screen.queryByLabelText(first)).toBeNull())
    await signOut()
  })
})
