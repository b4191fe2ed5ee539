import { existsSync } from "node:fs"
import { delimiter, resolve } from "node:path"

export function findChromium(): string {
  const { CHROMIUM, PATH = "" } = process.env
  const names = CHROMIUM ? [CHROMIUM] : ["chromium", "chromium-browser", "google-chrome"]
  const path = names
    .flatMap((name) => PATH.split(delimiter).map((folder) => resolve(folder, name)))
    .find(existsSync)
  if (!path) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM to its path.")
  return path
}
