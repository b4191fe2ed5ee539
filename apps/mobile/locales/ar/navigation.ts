import type { ArabicFor } from "@/locales/arabic-for"
import type { navigation as english } from "@/locales/en/navigation"

export const navigation: ArabicFor<typeof english> = {
  menu: "القائمة",
  closeMenu: "إغلاق القائمة",
  Home: "الرئيسية",
  Visits: "الزيارات",
  ActionItems: "الإجراءات التصحيحية",
  Requests: "المهام والطلبات",
  Branches: "الفروع",
  Templates: "نماذج التقييم",
  Users: "المستخدمون",
  Settings: "الإعدادات",
}
