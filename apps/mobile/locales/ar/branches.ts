import type { ArabicFor } from "@/locales/arabic-for"
import type { branches as english } from "@/locales/en/branches"

export const branches: ArabicFor<typeof english> = {
  one: "الفرع",
  choose: "اختر فرعًا",
  add: "إضافة فرع",
  edit: "تعديل الفرع",
  search: "ابحث بالاسم أو الرمز أو المدينة",
  sortBy: "الترتيب حسب",
  sorts: {
    name: "الاسم",
    lowest_score: "الأقل درجة",
    highest_score: "الأعلى درجة",
  },
  inactive: "غير نشط",
  ownScores: "الدرجات من زياراتك فقط",
  latestScore: "آخر درجة",
  ownLatestScore: "درجة زيارتك الأخيرة",
  empty: {
    title: "لا توجد فروع بعد",
    operations: "أضف فرعك الأول، ثم حدّد موعد زيارته.",
    others: "تظهر فروعك هنا بعد أن يسندها إليك مسؤول العمليات.",
    action: "إضافة أول فرع",
  },
  fields: {
    code: "رمز الفرع",
    name_ar: "الاسم بالعربية",
    name_en: "الاسم بالإنجليزية",
    city: "المدينة",
    manager: "مدير الفرع",
  },
  hints: {
    code: "لا يتكرر داخل المنشأة، مثل B-01.",
    manager: "يُمنح صلاحية الاطلاع على الفرع، ويُقترح لتنفيذ إجراءاته التصحيحية.",
  },
  noManager: "غير محدد",
  saved: "تم حفظ الفرع",
  trend: {
    title: "تطور الدرجة",
    ownTitle: "تطور الدرجة في زياراتك",
    point: "{{date}}: الدرجة {{score}}",
    empty: "يبدأ الرسم مع أول زيارة مكتملة.",
    range: "الزيارات المعروضة",
    latest: "آخر {{number}}",
    all: "الكل ({{number}})",
  },
  planned: "الزيارات المجدولة",
  nonePlanned: "لا توجد زيارات مجدولة.",
  history: {
    title: "سجل الزيارات",
    ownTitle: "سجل زياراتك",
    empty: "لا توجد زيارات مكتملة بعد.",
  },
  openItems: {
    title: "الإجراءات المفتوحة",
    empty: "لا توجد إجراءات تصحيحية مفتوحة.",
  },
  openRequests: {
    title: "المهام والطلبات المفتوحة",
    empty: "لا توجد مهام أو طلبات مفتوحة.",
  },
  deactivate: {
    action: "تعطيل الفرع",
    title: "تعطيل هذا الفرع؟",
    message:
      "لن تُجدول له زيارات جديدة. يبقى سجله وزياراته المجدولة وأعماله المفتوحة، ويمكنك إعادة تفعيله.",
    confirm: "تعطيل",
    done: "تم تعطيل الفرع",
  },
  reactivate: {
    notice: "هذا الفرع غير نشط، فلا تُجدول له زيارات جديدة.",
    action: "إعادة تفعيل الفرع",
    done: "تمت إعادة تفعيل الفرع",
  },
  picker: {
    all: "كل الفروع",
    empty: "لا توجد فروع للاختيار منها",
    chosen_zero: "لا فروع",
    chosen_one: "فرع واحد",
    chosen_two: "فرعان",
    chosen_few: "{{count}} فروع",
    chosen_many: "{{count}} فرعًا",
    chosen_other: "{{count}} فرع",
    more: "عرض المزيد ({{number}})",
  },
}
