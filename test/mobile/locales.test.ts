import { PROBLEMS } from "@jawla/domain"
import { expect, test } from "vitest"
import { ar } from "@/locales/ar"
import { en } from "@/locales/en"

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
const PLACEHOLDER = /\{\{.*?\}\}/g

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
}

const english = new Map(flatten(en))
const arabic = new Map(flatten(ar))

/** The English sentence that a key, or any plural form of it, answers to. */
function sourceKey(key) {
  const plural = key.replace(PLURAL_SUFFIX, "_other")
  return english.has(plural) ? plural : key
}

function keysFor(locale) {
  const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories
  return [...new Set([...english.keys()].map(sourceKey))].flatMap((key) =>
    key.endsWith("_other") ? forms.map((form) => key.replace(/other$/, form)) : key,
  )
}

const keysWhere = (strings, isWrong) =>
  [...strings].filter(([key, text]) => isWrong(text, key)).map(([key]) => key)

test.each([
  ["en", english],
  ["ar", arabic],
])("%s has every key, in every plural form, and none blank", (locale, strings) => {
  expect([...strings.keys()].toSorted()).toEqual(keysFor(locale).toSorted())
  expect(keysWhere(strings, (text) => text.trim() === "")).toEqual([])
})

test("a translation has the placeholders of its source", () => {
  const differs = (text, key) => {
    // "No photos", "one photo" and "two photos" are words in Arabic, with no figure.
    const needed = (name) => name !== "{{count}}" || !/_(zero|one|two)$/.test(key)
    const names = (sentence) =>
      [...new Set(sentence.match(PLACEHOLDER))].filter(needed).toSorted().join()
    return names(text) !== names(english.get(sourceKey(key)))
  }
  expect(keysWhere(arabic, differs)).toEqual([])
})

test("no English word is left in the Arabic", () => {
  expect(keysWhere(arabic, (text) => /[a-z]{2}/.test(text.replace(PLACEHOLDER, "")))).toEqual([
    "common.languages.en",
  ])
})

test("every error that the server gives has words", () => {
  expect(Object.keys(PROBLEMS).filter((code) => !english.has(`errors.${code}`))).toEqual([])
})
