import path from 'node:path'

// This module runs from src/ or, when bundled, from dist/. Both are children of the backend directory.
const BACKEND_DIRECTORY = path.dirname(__dirname)

export const DATA_DIRECTORY = path.join(BACKEND_DIRECTORY, 'data')
export const MIGRATIONS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'migrations')
export const VIEWS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'views')
