import * as z from "zod"
import { LIMITS } from "../limits"
import { fault, id, instant, longText, oneOf, wholeNumber } from "./fields"
import { photoSchema } from "./photos"

export const ANSWER_VALUES = ["pass", "fail", "na"] as const
export type AnswerValue = (typeof ANSWER_VALUES)[number]

export const answerSchema = z.object({
  id: z.uuid(),
  visit_id: z.uuid(),
  criterion_id: z.uuid(),
  value: z.enum(ANSWER_VALUES).nullable(),
  rating: z.int().nullable(),
  observation: z.string(),
  updated_at: z.iso.datetime(),
})
export type Answer = z.infer<typeof answerSchema>

export const answerWithPhotosSchema = answerSchema.extend({ photos: z.array(photoSchema) })
export type AnswerWithPhotos = z.infer<typeof answerWithPhotosSchema>

const answerEditSchema = z.object({
  id,
  criterion_id: id,
  value: oneOf(ANSWER_VALUES).nullable().default(null),
  rating: wholeNumber({ min: 0, max: LIMITS.maxRating.max }).nullable().default(null),
  observation: longText.default(""),
  updated_at: instant,
})
export type AnswerEdit = z.infer<typeof answerEditSchema>

export const answerEditsSchema = z
  .array(answerEditSchema, fault("invalid"))
  .max(LIMITS.criteriaPerTemplate, fault("too_many", LIMITS.criteriaPerTemplate))

export const singleAnswerSchema = answerEditSchema.omit({ id: true }).extend({ visit_id: id })
export const answerBatchSchema = z.object({ answers: answerEditsSchema })
