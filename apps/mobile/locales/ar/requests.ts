import type { ArabicFor } from "@/locales/arabic-for"
import type { requests as english } from "@/locales/en/requests"

export const requests: ArabicFor<typeof english> = {
  new: "إضافة مهمة أو طلب",
  type: "النوع",
  types: { task: "مهمة", maintenance: "صيانة" },
  titles: { task: "مهمة", maintenance: "طلب صيانة" },
  edit: { task: "تعديل المهمة", maintenance: "تعديل طلب الصيانة" },
  raised: { task: "تمت إضافة المهمة", maintenance: "تمت إضافة طلب الصيانة" },
  category: "الفئة",
  commonCategories: "فئات شائعة",
  categories: {
    refrigeration: "تبريد",
    airConditioning: "تكييف",
    electrical: "كهرباء",
    plumbing: "سباكة",
    equipment: "معدات",
  },
  choose: "اختر مهمة أو طلبًا لعرض التفاصيل",
  empty: {
    all: "لا توجد مهام أو طلبات بعد",
    task: "لا توجد مهام بعد",
    maintenance: "لا توجد طلبات صيانة بعد",
    message: "أسند مهمة إلى فرع، أو أبلغ عن عطل يحتاج إلى صيانة.",
  },
}
