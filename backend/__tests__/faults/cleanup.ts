const cleanupFunctions = []

export const registerCleanup = (cleanUp) => cleanupFunctions.unshift(cleanUp)

/** Stops every server, proxy and process started since the last call, most recent first. */
export const runCleanup = async () => {
  for (const cleanUp of cleanupFunctions.splice(0)) {
    await cleanUp()
  }
}
