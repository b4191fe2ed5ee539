import * as z from "zod"
import { isTimeZone } from "../dates"
import {
  email,
  fault,
  locale,
  longText,
  mailedCode,
  newPassword,
  title,
  token,
  typedPassword,
} from "./fields"
import { profileSchema } from "./users"

export const signUpSchema = z.object({ email, locale })
export const signInSchema = z.object({ email, password: typedPassword })
export const refreshTokenSchema = z.object({ refresh_token: longText.min(1, fault("required")) })
export const requestCodeSchema = z.object({ email })
export const setPasswordSchema = z.object({ email, code: mailedCode, password: newPassword })

export const newOrganizationSchema = setPasswordSchema.extend({
  display_name: title,
  locale,
  name: title,
  time_zone: token.refine(isTimeZone, fault("invalid")),
})
export type NewOrganization = z.infer<typeof newOrganizationSchema>

export const signedInSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  server_time: z.iso.datetime(),
  profile: profileSchema,
})
export type SignedIn = z.infer<typeof signedInSchema>
