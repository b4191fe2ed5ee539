// Valid request bodies. A test overrides only the fields that it is about.
import { randomBytes, randomUUID } from "node:crypto"
import type { Criterion } from "@jawla/domain"

const uniqueWord = () => randomBytes(5).toString("hex")

export const randomEmail = () => `${uniqueWord()}@example.com`
export const randomPassword = () => randomBytes(12).toString("base64url")

export function organizationBody(fields = {}) {
  return {
    email: randomEmail(),
    password: randomPassword(),
    display_name: "Huda Salem",
    locale: "en",
    name: "Palm Kitchens",
    time_zone: "Asia/Riyadh",
    ...fields,
  }
}

export function invitationBody(fields = {}) {
  return {
    id: randomUUID(),
    email: randomEmail(),
    display_name: `Colleague ${uniqueWord()}`,
    role: "inspector",
    branch_ids: [],
    locale: "en",
    ...fields,
  }
}

export function branchBody(fields = {}) {
  const names = { name_ar: "العليا", name_en: "Olaya", city: "Riyadh" }
  return { id: randomUUID(), code: `B-${uniqueWord()}`, ...names, ...fields }
}

/** A template's criteria, section by section. */
export type Outline = Partial<Criterion>[][]

/** The second criterion of the first section reads "Criterion 1.2". */
export function templateBody(outline: Outline = [[{}]], fields = {}) {
  const sections = outline.map((criteria, section) => ({
    id: randomUUID(),
    title_ar: `القسم ${section + 1}`,
    title_en: `Section ${section + 1}`,
    criteria: criteria.map((criterion, index) => ({
      id: randomUUID(),
      text_ar: `المعيار ${section + 1}.${index + 1}`,
      text_en: `Criterion ${section + 1}.${index + 1}`,
      answer_type: "pass_fail",
      weight: 1,
      required: true,
      photo_required: false,
      ...criterion,
    })),
  }))
  const names = { name_ar: "سلامة الغذاء", name_en: "Food safety" }
  return { id: randomUUID(), ...names, pass_threshold: 80, sections, ...fields }
}
