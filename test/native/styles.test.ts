import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn"

// Tailwind also finds classes in plain words of the source, such as "filter" and "static".
const isClassName = (name) => name.includes("-")
const isVendorProperty = ({ property }) => property.startsWith("-")

test("a phone can apply every class in the app, drawn by a test or not", () => {
  const { rules } = cssToReactNativeRuntime(process.env.COMPILED_STYLES, { inlineRem: 16 })
  const classes = Object.keys(rules).filter(isClassName)
  const dropped = classes.filter((name) => !(rules[name].warnings ?? []).every(isVendorProperty))
  expect(classes.length).toBeGreaterThan(200)
  expect(dropped).toEqual([])
})
