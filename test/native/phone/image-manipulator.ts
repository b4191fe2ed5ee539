// Stands in for expo-image-manipulator. A picture on the disk is `{ width, height }`.
import { disk } from "./file-system"

export const SaveFormat = { JPEG: "jpeg" }
/** Native images and contexts that still hold memory. */
export const unreleased = new Set()

let saves = 0

function held(object) {
  unreleased.add(object)
  return Object.assign(object, { release: () => unreleased.delete(object) })
}

function render(size) {
  if (!size?.width) throw new Error("Could not load the image")
  return held({
    ...size,
    async saveAsync(options) {
      const uri = `file:///cache/saved-${++saves}.jpg`
      disk.files.set(uri, { ...size, ...options })
      return { uri, ...size }
    },
  })
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = disk.files.get(uri)
    const context = held({
      renderAsync: async () => render(size),
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) }
        return context
      },
    })
    return context
  },
}
