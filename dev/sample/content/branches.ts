import type { PersonName } from "./people"

interface Area {
  manager: PersonName
  inspector: PersonName
}

const CENTRAL: Area = { manager: "layla", inspector: "omar" }
const NORTHERN: Area = { manager: "fahad", inspector: "omar" }
const WESTERN: Area = { manager: "abdulrahman", inspector: "reem" }
const EASTERN: Area = { manager: "maria", inspector: "yousef" }

/** The chance of each finding, six months ago and now. */
const TRENDS = {
  strong: [0.1, 0.05],
  steady: [0.2, 0.2],
  improving: [0.55, 0.1],
  slipping: [0.08, 0.6],
} as const

function branch(
  code: string,
  [name_en, name_ar]: [string, string],
  city: string,
  area: Area,
  trend: keyof typeof TRENDS,
) {
  return { fields: { code, name_en, name_ar, city }, ...area, risk: TRENDS[trend] }
}

export const BRANCHES = {
  olaya: branch("B-01", ["Olaya", "العليا"], "Riyadh", CENTRAL, "improving"),
  malaz: branch("B-02", ["Al Malaz", "الملز"], "Riyadh", CENTRAL, "steady"),
  airport: branch(
    "B-03",
    [
      "King Khalid International Airport, Terminal 5 Departures Food Court",
      "مطار الملك خالد الدولي، ردهة المطاعم في صالة المغادرة الخامسة",
    ],
    "Riyadh",
    CENTRAL,
    "slipping",
  ),
  yasmin: branch("B-04", ["Al Yasmin", "الياسمين"], "Riyadh", NORTHERN, "strong"),
  hittin: branch("B-05", ["Hittin", "حطين"], "Riyadh", NORTHERN, "steady"),
  buraydah: branch("B-06", ["Al Rayyan", "الريان"], "Buraydah", NORTHERN, "improving"),
  corniche: branch("B-07", ["Jeddah Corniche", "كورنيش جدة"], "جدة", WESTERN, "strong"),
  rawdah: branch("B-08", ["Al Rawdah", "الروضة"], "جدة", WESTERN, "slipping"),
  aziziyah: branch("B-09", ["Al Aziziyah", "العزيزية"], "مكة المكرمة", WESTERN, "steady"),
  shati: branch("B-10", ["Al Shati", "الشاطئ"], "الدمام", EASTERN, "improving"),
  aqrabiyah: branch("B-11", ["Al Aqrabiyah", "العقربية"], "الخبر", EASTERN, "strong"),
  hofuf: branch("B-12", ["", "سوق القيصرية"], "الهفوف", EASTERN, "steady"),
}

export const CLOSED_BRANCH = {
  code: "B-13",
  name_en: "Al Batha",
  name_ar: "البطحاء",
  city: "Riyadh",
}
