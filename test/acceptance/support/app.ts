import { dayIn, type Locale } from "@jawla/domain"
import { expect, type Locator } from "@playwright/test"
import type { en } from "@/locales/en"
import { containing, controlsIn } from "./controls"
import type { Device, Size } from "./device"
import type { TestFile } from "./photos"
import { createFormatter, i18n } from "./strings"

export interface Login {
  email: string
  password: string
}

type Area = Extract<keyof typeof en.navigation, Capitalize<string>>

const TIME_ZONE = "Asia/Riyadh"

/** The app as someone who reads one language uses it. Every name comes from its own strings. */
export function driveApp(device: Device, locale: Locale, size: Size) {
  const { page } = device
  const t = i18n.getFixedT(locale)
  const controls = controlsIn(page)
  const dialog = controlsIn(controls.find("dialog").or(controls.find("alertdialog")).last())
  const chooseLanguage = (language: Locale) =>
    controls.find("radio", t(`common.languages.${language}`)).click()

  return {
    ...device,
    ...controls,
    locale,
    size,
    t,
    format: createFormatter(locale, TIME_ZONE, dayIn(TIME_ZONE, Date.now())),
    /** The controls of the sheet or confirmation on top. */
    dialog,
    within: controlsIn,
    chooseLanguage,

    async signIn({ email, password }: Login) {
      // Otherwise the language in the profile takes over.
      await chooseLanguage(locale)
      await controls.fill(t("account.email"), email)
      await controls.fill(t("account.password"), password)
      await controls.tap(t("account.signIn.title"))
      await expect(controls.field(t("account.password"))).toBeHidden()
      await expect(controls.find("heading").first()).toBeVisible()
    },

    /** Through the menu, going back first on a phone, where only a top screen has its button. */
    async openArea(area: Area) {
      const entry = controlsIn(controls.find("navigation")).button(t(`navigation.${area}`))
      const wayOut = controls.button(t("navigation.menu")).or(controls.button(t("common.back")))
      await expect(async () => {
        if (!(await entry.isVisible())) await wayOut.click({ timeout: 1000 })
        await expect(entry).toBeVisible({ timeout: 250 })
      }).toPass({ intervals: [0], timeout: 20_000 })
      await entry.click()
    },

    /** Follows one of the app's links, without reloading. */
    async openLink(path: string) {
      await page.evaluate((url) => {
        history.pushState(null, "", url)
        dispatchEvent(new PopStateEvent("popstate"))
      }, path)
    },

    /** Presses a button that goes away once its work is saved, and waits for that. */
    async save(name: string) {
      await controls.tap(name)
      await expect(controls.button(name)).toBeHidden()
    },

    /** Opens the picker with this label, and takes the choice that holds these words. */
    async pick(label: string, choice: string) {
      await controls.picker(label).click()
      const option = dialog.find("radio", containing(choice))
      await option.click()
      await expect(option).toBeHidden()
    },

    /** Presses a control that opens the camera or the gallery, and answers with these files. */
    async supplyFiles(control: Locator, files: TestFile[]) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()])
      await chooser.setFiles(files)
    },
  }
}

export type App = ReturnType<typeof driveApp>
