import type { Instant, PhotoOwnerType } from "@jawla/domain"
import sharp from "sharp"
import type { Client } from "../client"
import { type SceneName, SCENES } from "./scenes"
import { snapshot } from "./shapes"

export interface Picture {
  scene: SceneName
  faulty: boolean
}

const drawn = new Map<string, Promise<Buffer>>()

function draw({ scene, faulty }: Picture): Promise<Buffer> {
  const svg = snapshot(SCENES[scene](faulty), faulty ? -3 : 2)
  const jpeg =
    drawn.get(svg) ?? sharp(Buffer.from(svg)).resize(1200).jpeg({ quality: 70 }).toBuffer()
  drawn.set(svg, jpeg)
  return jpeg
}

export async function attachPhoto(
  client: Client,
  [ownerType, ownerId]: [PhotoOwnerType, string],
  picture: Picture,
  takenAt: Instant,
): Promise<void> {
  const form = new FormData()
  form.append("owner_type", ownerType)
  form.append("owner_id", ownerId)
  form.append("taken_at", takenAt)
  form.append(
    "file",
    new Blob([new Uint8Array(await draw(picture))], { type: "image/jpeg" }),
    "photo.jpg",
  )
  await client.post("/photos", form)
}
