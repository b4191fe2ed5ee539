import type { ArabicFor } from "@/locales/arabic-for"
import type { validation as english } from "@/locales/en/validation"

export const validation: ArabicFor<typeof english> = {
  seeFields: "راجع الحقول المشار إليها.",
  required: "هذا الحقل مطلوب.",
  invalid: "هذه القيمة غير صالحة.",
  too_short_zero: "أدخل {{count}} حرف على الأقل.",
  too_short_one: "أدخل حرفًا واحدًا على الأقل.",
  too_short_two: "أدخل حرفين على الأقل.",
  too_short_few: "أدخل {{count}} أحرف على الأقل.",
  too_short_many: "أدخل {{count}} حرفًا على الأقل.",
  too_short_other: "أدخل {{count}} حرف على الأقل.",
  too_long_zero: "أدخل {{count}} حرف على الأكثر.",
  too_long_one: "أدخل حرفًا واحدًا على الأكثر.",
  too_long_two: "أدخل حرفين على الأكثر.",
  too_long_few: "أدخل {{count}} أحرف على الأكثر.",
  too_long_many: "أدخل {{count}} حرفًا على الأكثر.",
  too_long_other: "أدخل {{count}} حرف على الأكثر.",
  too_many: "الحد الأقصى {{count}}.",
  out_of_range: "أدخل عددًا صحيحًا من {{min}} إلى {{max}}.",
  not_an_email: "أدخل بريدًا إلكترونيًا صحيحًا.",
  not_a_code: "أدخل الرمز المرسل إلى بريدك، وعدد أرقامه {{count}}.",
  not_a_date: "اختر تاريخًا صحيحًا.",
  one_language: "اكتبه بالعربية أو بالإنجليزية أو بهما معًا.",
  repeated: "هذا العنصر مكرر.",
}
