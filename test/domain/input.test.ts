import { randomUUID } from "node:crypto"
import * as domain from "@jawla/domain"
import { describe, expect, test } from "vitest"

const faultsOf = (schema, input) =>
  Object.fromEntries(
    (schema.safeParse(input).error?.issues ?? []).map(({ path, message }) => [
      path.join("."),
      message,
    ]),
  )

const request = (fields) => ({
  id: randomUUID(),
  branch_id: randomUUID(),
  type: "task",
  title: "Replace the door seal",
  priority: "low",
  ...fields,
})

describe("input as people type it", () => {
  test.each(["85", "٨٥", "۸۵", " \u200f٨5 ", 85])("%j is the number 85", (pass_threshold) => {
    expect(domain.templateDraftSchema.parse({ pass_threshold, sections: [] }).pass_threshold).toBe(
      85,
    )
  })

  test.each(["8.5", "1e1", "-1", "101", "abc"])(
    "%j is refused with the range",
    (pass_threshold) => {
      expect(faultsOf(domain.templateDraftSchema, { pass_threshold, sections: [] })).toEqual({
        pass_threshold: "out_of_range:0:100",
      })
    },
  )

  test("an address and a code are tidied, and a password is left as typed", () => {
    const typed = {
      email: "\u202a Noura@Example.COM ",
      code: "١٢٣٤ ٥٦٧٨",
      password: " ten letters ",
    }
    expect(domain.setPasswordSchema.parse(typed)).toEqual({
      email: "noura@example.com",
      code: "12345678",
      password: " ten letters ",
    })
  })

  test("lengths count characters after trimming", () => {
    const titled = (title) => faultsOf(domain.newRequestSchema, request({ title }))
    expect(titled(` ${"😀".repeat(120)} `)).toEqual({})
    expect(titled("😀".repeat(121))).toEqual({ title: "too_long:120" })
    expect(titled(" \u200f\n")).toEqual({ title: "required" })
  })

  test("characters that cannot be stored are dropped, and the rest stays", () => {
    const { title } = domain.newRequestSchema.parse(request({ title: "a\0b\ud83d <i>😀</i>" }))
    expect(title).toBe("ab <i>😀</i>")
  })

  test.each(["2027-02-29", "0000-01-01", "7/1/2027"])("%s is not a date", (due_date) => {
    expect(faultsOf(domain.newRequestSchema, request({ due_date }))).toEqual({
      due_date: "not_a_date",
    })
  })

  test.each(["٢٠٢٧-٠١-٠٧", " 2027-01-07\n"])("%j is a date", (due_date) => {
    expect(domain.newRequestSchema.parse(request({ due_date })).due_date).toBe("2027-01-07")
  })

  test.each([
    "2027-01-07T01:30:00+03:00",
    "2027-01-07T04:00:00.000+0530",
    "2027-01-06T17:30-05",
    "2027-01-06T22:30Z",
    "٢٠٢٧-٠١-٠٧T٠١:٣٠:٠٠+٠٣٠٠",
  ])("the instant %s is kept in one sortable form", (sent) => {
    const { completed_at } = domain.submissionSchema.parse({ completed_at: sent })
    expect(completed_at).toBe("2027-01-06T22:30:00.000Z")
  })

  test.each(["2027-01-07T01:30:00", "2027-01-07", 1799274600])("%j is not an instant", (sent) => {
    expect(faultsOf(domain.submissionSchema, { completed_at: sent })).toEqual({
      completed_at: "not_a_date",
    })
  })
})

test.each([
  ["الأَحْسَـــاء", "الاحساء"],
  ["جدة", "جده"],
  ["مستشفى", "مستشفي"],
  [" B-٠١ ", "b-01"],
])("search treats %s as %s", (one, other) => {
  expect(domain.searchForm(one)).toBe(other)
})

test("a long title is cut at a word, and a long word where it must be", () => {
  expect(domain.cutAtWord("shelves are\nclean", 17)).toBe("shelves are clean")
  expect(domain.cutAtWord("shelves are clean", 15)).toBe("shelves are…")
  expect(domain.cutAtWord("😀".repeat(9), 4)).toBe("😀😀😀…")
})

test("bilingual text falls back to the other language", () => {
  expect(domain.localized({ name_ar: "", name_en: "Olaya" }, "name", "ar")).toBe("Olaya")
  expect(domain.localized({ name_ar: "العليا", name_en: "Olaya" }, "name", "ar")).toBe("العليا")
})

test("today is the organization's date", () => {
  expect(domain.dayIn("Asia/Riyadh", "2027-01-06T21:00:00Z")).toBe("2027-01-07")
  expect(domain.dayIn("Europe/London", "2027-01-06T21:00:00Z")).toBe("2027-01-06")
  expect(["Asia/Dubai", "Asia/Nowhere", "+03:00"].map(domain.isTimeZone)).toEqual([
    true,
    false,
    false,
  ])
})

test("an answer's id is the UUID v5 of its criterion in its visit", () => {
  // RFC 9562's own example, so that outside clients compute the same.
  expect(domain.answerId("6ba7b810-9dad-11d1-80b4-00c04fd430c8", "www.example.com")).toBe(
    "2ed6657d-e927-568b-95e1-2665a8aea6a2",
  )
})
