export const TEST_SETUP_TOKEN = 'mortise-preview-setup-token'

/** Answers with the sync server's address as JSON, or with null when none is running. */
export const SYNC_SERVER_PATH = '/sync-server.json'
