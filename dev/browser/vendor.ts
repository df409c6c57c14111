/** Libraries that load files of their own at run time. The preview's server serves them here. */
export const VENDOR_PATHS = { 'sql.js': '/vendor/sql.js', 'pdfjs-dist': '/vendor/pdfjs-dist' }
