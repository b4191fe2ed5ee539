// Lint rules for mistakes that an English screen in a browser would never show.

const HAS_LETTER = /\p{L}/u
const SPOKEN_PROPS =
  /^(aria-label|accessibilityLabel|accessibilityHint|alt|placeholder|title|subtitle|label|hint|message|description|\w+Label)$/

/** The strings that an expression can evaluate to, as far as they are written in place. */
function literalsOf(node) {
  switch (node?.type) {
    case "Literal":
      return typeof node.value === "string" ? [node.value] : []
    case "TemplateLiteral":
      return node.quasis.map((part) => part.value.raw)
    case "JSXExpressionContainer":
      return literalsOf(node.expression)
    case "ConditionalExpression":
      return [node.consequent, node.alternate].flatMap(literalsOf)
    case "LogicalExpression":
      return literalsOf(node.right)
    default:
      return []
  }
}

const noLiteralText = {
  create(context) {
    const check = (node, texts) => {
      if (!texts.some((text) => HAS_LETTER.test(text))) return
      context.report({ node, message: "Text that users read or hear comes from locales/." })
    }
    return {
      JSXText: (node) => check(node, [node.value]),
      ":matches(JSXElement, JSXFragment) > JSXExpressionContainer": (node) =>
        check(node, literalsOf(node)),
      JSXAttribute(node) {
        if (SPOKEN_PROPS.test(node.name.name)) check(node, literalsOf(node.value))
      },
    }
  },
}

const WRONG_CLASSES = [
  [/(^|:)(rtl|ltr):./, "a phone applies it in both directions; use `mirrored:`"],
  [/(^|:)dark:./, "the theme's colours already follow the scheme"],
  [/(^|:)text-(start|end)$/, "a phone drops it; the kit's text aligns itself"],
  [/(^|:)font-bold$/, "Android falls back to the system font; use `font-semibold`"],
  [
    /(^|:)-?([pm][lr]-[\d[ap]|(left|right)-[\d[]|(border|rounded)-[tb]?[lr](-|$))/,
    "it does not mirror alike everywhere; use the start or end form",
  ],
]

const phoneSafeClasses = {
  create(context) {
    const check = (node) => {
      for (const name of literalsOf(node).flatMap((text) => text.split(/\s+/))) {
        const [, reason] = WRONG_CLASSES.find(([pattern]) => pattern.test(name)) ?? []
        if (reason) context.report({ node, message: `Avoid \`${name}\`: ${reason}.` })
      }
    }
    return { Literal: check, TemplateLiteral: check }
  },
}

export default {
  meta: { name: "jawla" },
  rules: { "no-literal-text": noLiteralText, "phone-safe-classes": phoneSafeClasses },
}
