import type { NewRequest, RequestStatus } from "@jawla/domain"
import type { SceneName } from "../photos/scenes"
import type { BRANCHES } from "./branches"

export interface SampleRequest extends Pick<NewRequest, "type" | "title" | "priority"> {
  branch: keyof typeof BRANCHES
  daysAgo: number
  status: RequestStatus
  category?: string
  description?: string
  scene?: SceneName
}

export const BOOKED = {
  en: "The contractor is booked. They will ring the branch before they come.",
  ar: "حجزنا موعدًا مع المقاول، وسيتصل بالفرع قبل حضوره.",
}

export const REQUESTS = {
  open: {
    branch: "olaya",
    daysAgo: 1,
    status: "open",
    type: "maintenance",
    category: "Refrigeration",
    priority: "high",
    title: "Freezer will not hold its temperature",
    description: "It has read -11°C since the morning. We have moved the meat to the spare one.",
    scene: "freezer",
  },
  inProgress: {
    branch: "airport",
    daysAgo: 9,
    status: "in_progress",
    type: "maintenance",
    category: "تكييف",
    priority: "medium",
    title:
      "إصلاح التسرب في وحدة التكييف فوق صالة العائلات واستبدال بلاطات السقف المتضررة قبل بداية ازدحام إجازة منتصف العام الدراسي",
    description: "تتساقط قطرات الماء على طاولتين، وقد أغلقناهما مؤقتًا.",
    scene: "ceiling",
  },
  resolved: {
    branch: "malaz",
    daysAgo: 6,
    status: "resolved",
    type: "maintenance",
    category: "Plumbing",
    priority: "high",
    title: "Kitchen drain backs up every evening",
    scene: "floor",
  },
  closed: {
    branch: "olaya",
    daysAgo: 21,
    status: "closed",
    type: "task",
    priority: "low",
    title: "Put up the new menu boards",
  },
  task: {
    branch: "olaya",
    daysAgo: 2,
    status: "open",
    type: "task",
    priority: "medium",
    title: "Hold a fire drill with both shifts",
    description: "Time it, and note who took part.",
  },
  inJeddah: {
    branch: "rawdah",
    daysAgo: 3,
    status: "open",
    type: "maintenance",
    category: "معدات المطبخ",
    priority: "medium",
    title: "منظّم حرارة القلاية لا يفصل",
    scene: "fryer",
  },
  inDammam: {
    branch: "shati",
    daysAgo: 4,
    status: "in_progress",
    type: "task",
    priority: "low",
    title: "Count the uniforms and send the sizes needed",
  },
} satisfies Record<string, SampleRequest>
