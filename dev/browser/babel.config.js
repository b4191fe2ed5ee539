module.exports = require("@jawla/mobile/babel.config")
