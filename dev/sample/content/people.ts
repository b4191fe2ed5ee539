import type { Locale, Role } from "@jawla/domain"

export const ORGANIZATION = { name: "Sidra Grill", time_zone: "Asia/Riyadh" }
export const UTC_OFFSET = "+03:00"

export const TEST_PASSWORD = "sidra-grill"
export const TEST_LOGINS: Record<Role, string> = {
  inspector: "inspector@sidra.example",
  branch_manager: "manager@sidra.example",
  operations: "operations@sidra.example",
}

/** People write their observations and comments in their own language. */
function person(role: Role, display_name: string, locale: Locale, mailbox?: string) {
  const email = mailbox ? `${mailbox}@sidra.example` : TEST_LOGINS[role]
  return { role, display_name, locale, email }
}

export const PEOPLE = {
  noura: person("operations", "Noura Al-Harbi", "en"),
  omar: person("inspector", "Omar Al-Qahtani", "en"),
  reem: person("inspector", "ريم الغامدي", "ar", "reem"),
  yousef: person("inspector", "يوسف الدوسري", "ar", "yousef"),
  layla: person("branch_manager", "Layla Al-Mutairi", "en"),
  fahad: person("branch_manager", "فهد العتيبي", "ar", "fahad"),
  abdulrahman: person(
    "branch_manager",
    "عبد الرحمن بن عبد العزيز بن محمد آل عبد اللطيف الزهراني",
    "ar",
    "abdulrahman.abdulaziz.alzahrani",
  ),
  maria: person("branch_manager", "Maria Concepcion Villanueva-Santos", "en", "maria"),
}
export type PersonName = keyof typeof PEOPLE

export const NEWCOMER = person("branch_manager", "سارة الشهري", "ar", "sara")
export const LEAVER = person("inspector", "Tariq Mansour", "en", "tariq")
