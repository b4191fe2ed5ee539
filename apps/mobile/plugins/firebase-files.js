const { existsSync } = require("node:fs")
const { join } = require("node:path")

/** @param {string} name */
const supplied = (name) => (existsSync(join(__dirname, "..", name)) ? `./${name}` : undefined)

const android = supplied("google-services.json")
const ios = supplied("GoogleService-Info.plist")

// Firebase's plugins and native modules fail without these files, so they join a build only with them.
module.exports = { android, ios, any: Boolean(android ?? ios) }
