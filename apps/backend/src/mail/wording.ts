import type { Locale, Role } from "@jawla/domain"

export interface Invitation {
  inviter: string
  organization: string
  role: Role
}

export interface Letter {
  subject: string
  /** The paragraphs that lead up to the code. */
  opening: string[]
}

interface Wording {
  signUp: Letter
  reset: Letter
  invitation: (invitation: Invitation) => Letter
  closing: string[]
}

const ROLE_NAMES: Record<Role, Record<Locale, string>> = {
  inspector: { en: "a quality inspector", ar: "مفتش جودة" },
  branch_manager: { en: "a branch manager", ar: "مدير فرع" },
  operations: { en: "a member of the operations team", ar: "مسؤول عمليات" },
}

/** Keeps a Latin name from reordering the Arabic sentence around it. */
const isolated = (name: string) => `\u2068${name}\u2069`

export const WORDING: Record<Locale, Wording> = {
  en: {
    signUp: {
      subject: "Confirm your e-mail address for Jawla",
      opening: ["Enter this code in Jawla to create your organization:"],
    },
    reset: {
      subject: "Set your Jawla password",
      opening: ["Enter this code in Jawla to set a new password:"],
    },
    invitation: ({ inviter, organization, role }) => ({
      subject: `Join ${organization} on Jawla`,
      opening: [
        `${inviter} has invited you to join ${organization} on Jawla as ${ROLE_NAMES[role].en}.`,
        "Open Jawla and tap “Accept an invitation”. Then enter your e-mail address and this code, and choose a password:",
      ],
    }),
    closing: [
      "The code works once, within an hour. After that, you can ask for a new one in the app.",
      "Do not share it with anyone. If you were not expecting this message, you can ignore it.",
    ],
  },
  ar: {
    signUp: {
      subject: "تأكيد بريدك الإلكتروني في جولة",
      opening: ["أدخل هذا الرمز في تطبيق جولة لتسجيل منشأتك:"],
    },
    reset: {
      subject: "تعيين كلمة المرور في جولة",
      opening: ["أدخل هذا الرمز في تطبيق جولة لتعيين كلمة مرور جديدة:"],
    },
    invitation: ({ inviter, organization, role }) => ({
      subject: `دعوة للانضمام إلى ${isolated(organization)} في جولة`,
      opening: [
        `وصلتك دعوة من ${isolated(inviter)} للانضمام إلى ${isolated(organization)} في تطبيق جولة بصفة ${ROLE_NAMES[role].ar}.`,
        "افتح التطبيق واضغط «قبول دعوة»، ثم أدخل بريدك الإلكتروني وهذا الرمز واختر كلمة المرور:",
      ],
    }),
    closing: [
      "الرمز صالح لمدة ساعة ولمرة واحدة فقط، ويمكنك طلب رمز جديد من التطبيق.",
      "لا تشارك الرمز مع أي شخص. وإذا لم تكن تتوقع هذه الرسالة فيمكنك تجاهلها.",
    ],
  },
}
