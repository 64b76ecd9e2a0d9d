const { getDefaultConfig } = require('expo/metro-config')

// Metro's cache key ignores inlined variables, so a build could otherwise keep the previous build's address.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: String(process.env.EXPO_PUBLIC_API_URL) }
