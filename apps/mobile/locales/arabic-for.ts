type PluralForm = "zero" | "one" | "two" | "few" | "many" | "other"

/** The same keys as the English, with all six plural forms wherever it has two. */
export type ArabicFor<English> = {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : Key
  ]: English[Key] extends string ? string : ArabicFor<English[Key]>
}
