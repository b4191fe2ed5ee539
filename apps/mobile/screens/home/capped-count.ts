import { HOME_COUNT_CAP } from "@jawla/domain"
import type { TFunction } from "i18next"

export function cappedCount(t: TFunction, number: number): string {
  return number < HOME_COUNT_CAP
    ? t("home.exactly", { number })
    : t("home.moreThan", { number: HOME_COUNT_CAP - 1 })
}
