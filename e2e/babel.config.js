module.exports = require('@teledial/mobile/babel.config')
