import type { ArabicFor } from "@/locales/arabic-for"
import type { templates as english } from "@/locales/en/templates"

export const templates: ArabicFor<typeof english> = {
  one: "نموذج التقييم",
  add: "نموذج جديد",
  untitled: "نموذج بلا اسم",
  version: "الإصدار {{version}}",
  passFrom: "درجة الاجتياز {{score}}",
  criteria_zero: "بلا معايير",
  criteria_one: "معيار واحد",
  criteria_two: "معياران",
  criteria_few: "{{count}} معايير",
  criteria_many: "{{count}} معيارًا",
  criteria_other: "{{count}} معيار",
  sections_zero: "بلا أقسام",
  sections_one: "قسم واحد",
  sections_two: "قسمان",
  sections_few: "{{count}} أقسام",
  sections_many: "{{count}} قسمًا",
  sections_other: "{{count}} قسم",
  picker: {
    empty: {
      title: "لا توجد نماذج منشورة",
      message: "انشر نموذجًا من صفحة نماذج التقييم أولًا.",
    },
  },
}
