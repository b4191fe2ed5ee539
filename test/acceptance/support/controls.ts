import type { Locator, Page } from "@playwright/test"

type Role = Parameters<Page["getByRole"]>[0]
type Name = string | RegExp

// The app sets direction marks into mixed text, and an icon is a private-use character.
const UNSEEN = "[\\u200e\\u200f\\u2066-\\u2069\\ue000-\\uf8ff\\s]*"

function pattern(text: string): string {
  const letters = Array.from(text.replace(new RegExp(UNSEEN, "g"), ""))
  return letters.map((letter) => letter.replace(/[$()*+./?[\\\]^{|}]/, "\\$&")).join(UNSEEN)
}

/** Matches text that holds these words, in this order, as a reader would see them. */
export const containing = (...parts: string[]) => new RegExp(parts.map(pattern).join("[^]*"))

const exactly = (name: Name) =>
  typeof name === "string" ? new RegExp(`^${UNSEEN}${pattern(name)}${UNSEEN}$`) : name

/** Finds what is in view by role and name, as a screen reader would. A string is the whole name. */
export function controlsIn(scope: Page | Locator) {
  const find = (role: Role, name?: Name) =>
    scope.getByRole(role, { name: name && exactly(name) }).filter({ visible: true })
  const field = (label: Name) =>
    scope.getByLabel(exactly(label)).and(scope.locator("input:visible, textarea:visible"))

  return {
    find,
    field,
    button: (name: Name) => find("button", name),
    /** A list's row, by some of what it says. */
    row: (...parts: string[]) => find("button", containing(...parts)),
    /** A field that opens a sheet. Its name is its label and then its value. */
    picker: (label: string) => find("button", new RegExp(`^${UNSEEN}${pattern(`${label}:`)}`)),
    text: (text: Name) => scope.getByText(exactly(text)).filter({ visible: true }),
    tap: (name: Name) => find("button", name).click(),
    fill: (label: Name, value: string) => field(label).fill(value),
  }
}
