import type { Finding } from "./findings"

interface SampleCriterion {
  text_en: string
  text_ar: string
  weight: number
  /** Makes it a rating. */
  max_rating?: number
  required?: false
  photo_required?: true
  /** Only a criterion with a finding ever fails. */
  finding?: Finding
}

export interface SampleSection {
  title_en: string
  title_ar: string
  criteria: SampleCriterion[]
}
