import { fault, FIELD_FAULTS } from "@jawla/domain"
import { describe, expect, test, vi } from "vitest"
import { describeFault } from "@/lib/field-faults"
import { createFormatter } from "@/lib/format"
import { i18n } from "@/lib/i18n"

const en = createFormatter("en", "Asia/Riyadh", "2027-03-14")
const ar = createFormatter("ar", "Asia/Riyadh", "2027-03-14")

describe("scores", () => {
  test.each([
    [40, "40.0", "٤٠٫٠"],
    [63.8, "63.8", "٦٣٫٨"],
    [0, "0.0", "٠٫٠"],
    [null, "—", "—"],
  ])("%s shows as %s", (score, english, arabic) => {
    expect([en.score(score), ar.score(score)]).toEqual([english, arabic])
  })
})

describe("dates", () => {
  test("are Gregorian, in the reader's digits, and name the year only when it is another", () => {
    expect(en.date("2027-01-07")).toBe("7 Jan")
    expect(ar.date("2026-12-31")).toBe("٣١ ديسمبر ٢٠٢٦")
    expect(ar.fullDate("2027-03-14")).toBe("الأحد ١٤ مارس ٢٠٢٧")
  })

  test("the days around today have names", () => {
    const days = ["2027-03-13", "2027-03-14", "2027-03-15", "2027-03-16"]
    expect(days.map(en.relativeDate)).toEqual(["Yesterday", "Today", "Tomorrow", "16 Mar"])
  })

  test("an instant shows in the organization's zone", () => {
    const instant = "2027-03-13T21:05:00.000Z"
    expect(en.dateTime(instant)).toBe("Today, 12:05 AM")
    expect(ar.dateTime(instant)).toBe("اليوم، ١٢:٠٥ ص")
    expect(createFormatter("en", "Africa/Cairo", "2027-03-14").dateTime(instant)).toBe(
      "Yesterday, 11:05 PM",
    )
  })

  test.each([
    ["9:05", "9:05 AM"],
    ["9:05\u202fpm", "9:05 PM"],
    ["12:05 am", "12:05 AM"],
    ["12:05 PM", "12:05 PM"],
  ])("a time that an iPhone words as %s shows as %s", (worded, time) => {
    const clock = { format: () => worded }
    const intl = vi.spyOn(Intl, "DateTimeFormat").mockImplementationOnce(function () {
      return clock
    })
    const onIphone = createFormatter("en", "Asia/Riyadh", "2027-03-14")
    intl.mockRestore()
    expect(onIphone.dateTime("2027-03-14T09:05:00.000Z")).toBe(`Today, ${time}`)
  })
})

describe("sentences", () => {
  const inArabic = i18n.getFixedT("ar")

  test("Arabic counts take all six forms, in Arabic digits", () => {
    expect(
      [0, 1, 2, 3, 11, 100].map((count) => inArabic("sync.unsent.comments", { count })),
    ).toEqual(["٠ تعليق", "تعليق واحد", "تعليقان", "٣ تعليقات", "١١ تعليقًا", "١٠٠ تعليق"])
  })

  test("a Latin name is isolated, and keeps its own digits", () => {
    expect(inArabic("sync.queue.visitTo", { branch: "B-01" })).toBe("زيارة: \u200f\u2066B-01\u2069")
  })

  test.each(["{{value}}", "$t(common.save)", "<b>$&</b>"])("a user's %s stays text", (label) => {
    expect(i18n.getFixedT("en")("common.labelledValue", { label, value: "x" })).toBe(`${label}: x`)
  })

  test.each(FIELD_FAULTS)("the fault %s has Arabic words", (name) => {
    expect(describeFault(inArabic, fault(name, 2, 10))).toMatch(/^[^\w{}]+$/)
  })

  test("a fault's bounds are in its words", () => {
    expect(describeFault(inArabic, fault("out_of_range", 0, 100))).toBe(
      "أدخل عددًا صحيحًا من ٠ إلى ١٠٠.",
    )
  })

  test("a line of facts skips those that are missing", () => {
    expect(en.facts("Today", false, null, "", "Olaya")).toBe("Today · Olaya")
  })
})
