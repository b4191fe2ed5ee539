import type { SampleSection } from "./criterion"
import { FINDINGS } from "./findings"

export const CLEANING: SampleSection = {
  title_en: "Cleaning and pest control",
  title_ar: "التنظيف ومكافحة الآفات",
  criteria: [
    { text_en: "Work surfaces are sanitised", text_ar: "أسطح العمل معقمة", weight: 4 },
    {
      text_en: "Floors are dry and drains run freely",
      text_ar: "الأرضيات جافة والمصارف سالكة",
      weight: 4,
      finding: FINDINGS.drain,
    },
    {
      text_en: "Cleanliness of the hood and its filters",
      text_ar: "نظافة الشفاط ومرشحاته",
      weight: 3,
      max_rating: 5,
      finding: FINDINGS.hood,
    },
    { text_en: "There is no sign of pests", text_ar: "لا أثر للحشرات أو القوارض", weight: 5 },
    { text_en: "Bins are lined and closed", text_ar: "الحاويات مبطنة ومغلقة", weight: 2 },
    {
      text_en: "Chemicals are kept away from food",
      text_ar: "المنظفات بعيدة عن الطعام",
      weight: 3,
    },
    {
      text_en: "The ice machine is clean inside",
      text_ar: "صانعة الثلج نظيفة من الداخل",
      weight: 2,
      required: false,
    },
  ],
}

export const SAFETY: SampleSection = {
  title_en: "Building and safety",
  title_ar: "المبنى والسلامة",
  criteria: [
    {
      text_en: "Fire extinguishers are in date and within reach",
      text_ar: "طفايات الحريق سارية الصلاحية ويسهل الوصول إليها",
      weight: 4,
      finding: FINDINGS.extinguisher,
    },
    {
      text_en: "Emergency exits are clear and lit",
      text_ar: "مخارج الطوارئ سالكة ومضاءة",
      weight: 4,
    },
    { text_en: "The gas shut-off valve works", text_ar: "محبس الغاز يعمل", weight: 3 },
    { text_en: "The first-aid kit is complete", text_ar: "حقيبة الإسعافات مكتملة", weight: 1 },
    {
      text_en: "Walls and ceilings are sound and dry",
      text_ar: "الجدران والأسقف سليمة وجافة",
      weight: 3,
      finding: FINDINGS.ceiling,
    },
    { text_en: "The licence is on display", text_ar: "الرخصة معلقة في مكان ظاهر", weight: 1 },
  ],
}

export const SERVICE: SampleSection = {
  title_en: "Service and dining room",
  title_ar: "الخدمة وصالة الطعام",
  criteria: [
    { text_en: "Guests are greeted on arrival", text_ar: "يُرحَّب بالضيوف عند وصولهم", weight: 2 },
    {
      text_en: "Speed of service at the counter",
      text_ar: "سرعة الخدمة عند منصة الطلب",
      weight: 4,
      max_rating: 5,
      finding: FINDINGS.waiting,
    },
    { text_en: "Orders match their receipts", text_ar: "الطلبات مطابقة لفواتيرها", weight: 2 },
    {
      text_en: "The menu shows calories and allergens",
      text_ar: "تبيّن القائمة السعرات ومسببات الحساسية",
      weight: 2,
    },
    {
      text_en: "Cleanliness of washrooms",
      text_ar: "نظافة دورات المياه",
      weight: 3,
      max_rating: 5,
    },
    {
      text_en: "The drive-through speaker is clear",
      text_ar: "سماعة طلبات السيارات واضحة",
      weight: 1,
      required: false,
    },
    {
      text_en: "Overall impression of the dining room",
      text_ar: "الانطباع العام عن صالة الطعام",
      weight: 2,
      max_rating: 10,
    },
  ],
}
