import * as z from "zod"
import { useLanguage } from "@/context/language"
import { useApiMutation, useApiQuery } from "@/hooks/use-api"

export type CodePurpose = "invitation" | "reset" | "organization"

const signUpStateSchema = z.object({ open: z.boolean() })

export function useSignUpOpen(): boolean {
  const { data } = useApiQuery(["sign-up"], (api) => api.get("/auth/sign-up", signUpStateSchema))
  return data?.open ?? false
}

export function useSendCode(purpose: CodePurpose) {
  const { locale } = useLanguage()
  return useApiMutation(
    (api, email: string) =>
      purpose === "organization"
        ? api.command("POST", "/auth/sign-up", { email, locale })
        : api.command("POST", "/auth/request-code", { email }),
    [],
  )
}
