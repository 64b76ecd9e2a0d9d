import winston, { type Logger } from 'winston'

/** Creates a logger that writes one line per entry to standard output. */
export const createLogger = (level: string = 'http'): Logger =>
  winston.createLogger({
    level,
    format: winston.format.printf((entry) => `${new Date().toISOString()} ${entry.level} ${entry.message}`),
    transports: [new winston.transports.Console()],
  })
