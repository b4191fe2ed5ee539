// The SVG parts that the scenes share. A scene is 800 by 600.

export function box(x: number, y: number, width: number, height: number, fill: string, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function oval(x: number, y: number, radiusX: number, radiusY: number, fill: string) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`
}

export function line(path: string, colour: string, width: number) {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`
}

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("")

export const backdrop = (fill: string) => box(-100, -100, 1000, 800, fill)

/** Three faint copies make the shadow, since SVG's filters are slow to draw. */
export function raised(...parts: string[]) {
  const shape = parts.join("")
  const faint = shape.replace(/"(#\w+|url\(#\w+\))"/g, '"#00000018"')
  const layer = (index: number) =>
    `<g transform="translate(${3 + index * 3} ${4 + index * 4})">${faint}</g>`
  return repeat(3, layer) + shape
}

/** A spill or a stain: an oval with an uneven edge. */
export function blot(x: number, y: number, radiusX: number, radiusY: number, fill: string) {
  const points = repeat(90, (index) => {
    const angle = (index * Math.PI) / 45
    const reach = 1 + Math.sin(3 * angle + x) / 8 + Math.sin(5 * angle + y) / 12
    return `${x + radiusX * reach * Math.cos(angle)},${y + radiusY * reach * Math.sin(angle)} `
  })
  return `<polygon points="${points}" fill="${fill}"/>`
}

export function tiles(size: number, fill: string, grout: string) {
  const joint = (index: number) => `M${index * size - 70} -100v800M-100 ${index * size - 50}h1000`
  return backdrop(fill) + line(repeat(Math.ceil(1000 / size), joint), grout, 4)
}

// Drawn by segment, since a machine may have no fonts.
const GLYPHS: Record<string, string> = {
  "-": "M8 45h34",
  "1": "M50 0v90",
  "3": "M0 0h50v90h-50M8 45h42",
  "9": "M50 45h-50v-45h50v90h-50",
  "°": "M32 0h18v18h-18z",
  C: "M50 0h-50v90h50",
}

export function readout(text: string, right: number, top: number, colour: string) {
  return repeat(text.length, (index) => {
    const glyph = line(GLYPHS[text.charAt(index)] ?? "", colour, 11)
    const left = right - 74 * (text.length - index)
    return `<g transform="translate(${left} ${top}) skewX(-6)">${glyph}</g>`
  })
}

/** Frames a scene as a hand-held photo: tilted and unevenly lit. */
export function snapshot(parts: string[], tilt: number) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <linearGradient id="steel" x2="1" y2="0.2">
      <stop stop-color="#8b9298"/><stop offset="0.35" stop-color="#dde1e4"/>
      <stop offset="0.6" stop-color="#a7aeb3"/><stop offset="1" stop-color="#c6cbcf"/>
    </linearGradient>
    <linearGradient id="curve">
      <stop stop-opacity="0.3"/><stop offset="0.3" stop-color="#fff" stop-opacity="0.35"/>
      <stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/>
    </linearGradient>
    <radialGradient id="light" cx="0.42" cy="0.3" r="0.85">
      <stop stop-color="#fff3d6" stop-opacity="0.12"/><stop offset="0.5" stop-opacity="0.04"/>
      <stop offset="1" stop-opacity="0.5"/>
    </radialGradient>
    <g transform="rotate(${tilt} 400 300) skewY(${-tilt / 2})">${parts.join("")}</g>
    ${box(0, 0, 800, 600, "url(#light)")}
  </svg>`
}
