import { LIMITS } from "@jawla/domain"
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator"
import type { CompressedPhoto } from "./photo-source"

async function shrink(context: ImageManipulatorContext, upright: ImageRef): Promise<ImageRef> {
  const { width, height } = upright
  // `resize` would enlarge a small image.
  if (Math.max(width, height) <= LIMITS.photoLongSide) return upright
  upright.release()
  const longSide = width >= height ? "width" : "height"
  return context.resize({ [longSide]: LIMITS.photoLongSide }).renderAsync()
}

/** Encoding afresh, even a small JPEG, is what applies its rotation and drops its location. */
export async function compressPhoto(uri: string): Promise<CompressedPhoto | null> {
  const context = ImageManipulator.manipulate(uri)
  try {
    const upright = await context.renderAsync().catch(() => null)
    if (!upright) return null
    const image = await shrink(context, upright)
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQuality })
      .finally(() => image.release())
    return { uri: saved.uri, width: saved.width, height: saved.height }
  } finally {
    context.release()
  }
}
