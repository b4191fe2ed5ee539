import type { SampleSection } from "./criterion"
import { COOKING, HYGIENE, STORAGE } from "./food-safety"
import { CLEANING, SAFETY, SERVICE } from "./premises"

export interface SampleTemplate {
  name_en: string
  name_ar: string
  pass_threshold: number
  sections: SampleSection[]
}

export const CHECKLIST: SampleTemplate = {
  name_en: "Food safety and service",
  name_ar: "سلامة الغذاء والخدمة",
  pass_threshold: 80,
  sections: [STORAGE, COOKING, HYGIENE, CLEANING, SAFETY, SERVICE],
}

export const FIRST_CHECKLIST: SampleTemplate = {
  ...CHECKLIST,
  sections: CHECKLIST.sections.filter((section) => section !== SAFETY),
}

/** In Arabic alone, which the English app falls back on. */
export const CLOSING_CHECK: SampleTemplate = {
  name_en: "",
  name_ar: "جولة الإغلاق الليلي",
  pass_threshold: 90,
  sections: [
    {
      title_en: "",
      title_ar: "قبل المغادرة",
      criteria: [
        { text_en: "", text_ar: "محبس الغاز مغلق والشوايات مطفأة", weight: 5 },
        { text_en: "", text_ar: "حرارة الفريزر -18°C ومدوّنة في السجل", weight: 3 },
        { text_en: "", text_ar: "النفايات أُخرجت من المطبخ", weight: 2 },
        { text_en: "", text_ar: "جاهزية المطبخ لوردية الصباح", weight: 2, max_rating: 5 },
      ],
    },
  ],
}

export const OPENING_DRAFT: SampleTemplate = {
  name_en: "New branch readiness, for the week before opening day",
  name_ar: "جاهزية الفرع الجديد في الأسبوع السابق ليوم الافتتاح",
  pass_threshold: 95,
  sections: [SAFETY, STORAGE],
}
