export const CHUNK_TABLES = ''
