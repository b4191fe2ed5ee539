import fc from "fast-check"
import { expect, test } from "vitest"
import { inOwnDirection, isolate, textDirection } from "@/lib/bidi"

const SHOWN = { "\u200e": "<L>", "\u200f": "<R>", "\u2066": "[", "\u2067": "{", "\u2069": "]" }
const MARKS = /[\u200e\u200f\u2066-\u2069]/g
const visible = (text) => text.replace(MARKS, (mark) => SHOWN[mark])
const isolatedRuns = (text) => visible(inOwnDirection(text)).match(/(?<=\[).*?(?=\])/g)

test.each([
  ["حرارة الفريزر -18°C في فرع B-01 (FIFO)", ["-18°C", "B-01", "FIFO"]],
  ["بين 0°C و5 °C", ["0°C", "5 °C"]],
  ["الحرارة -١٨°C", ["-١٨°C"]],
  ["راسل ops@chain.example.", ["ops@chain.example"]],
  ["شهادة ISO 22000 من Gulf Food Safety", ["ISO 22000", "Gulf Food Safety"]],
  ["الطاولات 4 7 متسخة", ["4", "7"]],
  ["الحرارة 5°م", ["5"]],
])("codes and measurements stay whole in %s", (text, runs) => {
  expect(isolatedRuns(text)).toEqual(runs)
})

test("an Arabic title that starts with a Latin word still reads right to left", () => {
  expect(textDirection("FIFO غير مطبق")).toBe("rtl")
  expect(visible(inOwnDirection("FIFO غير مطبق"))).toBe("<R>[FIFO] غير مطبق")
})

test("an English note that starts with an Arabic name still reads left to right", () => {
  expect(visible(inOwnDirection("خالد left the door open"))).toBe("<L>خالد left the door open")
})

test("each paragraph has its own direction", () => {
  expect(visible(inOwnDirection("Seal is torn.\nالحرارة 9°C"))).toBe("Seal is torn.\nالحرارة [9°C]")
})

test.each(["Freezer at -18°C", "الحرارة ٥ درجات", ""])(
  "text in one script is left alone: %s",
  (text) => {
    expect(inOwnDirection(text)).toBe(text)
  },
)

test("a value is isolated only in a sentence of the other script", () => {
  expect(isolate("Olaya", "ltr")).toBe("Olaya")
  expect(isolate("العليا", "rtl")).toBe("العليا")
  expect(visible(isolate("العليا", "ltr"))).toBe("<L>{العليا]")
})

test("only invisible marks are added, and only once", () => {
  const text = fc.string({ unit: fc.constantFrom(..."ab Z-1٢°(.@\nفرع😀") })
  fc.assert(
    fc.property(text, (typed) => {
      const drawn = inOwnDirection(typed)
      expect(drawn.replace(MARKS, "")).toBe(typed)
      expect(isolatedRuns(drawn)).toEqual(isolatedRuns(typed))
    }),
    { seed: 4, numRuns: 500 },
  )
})
