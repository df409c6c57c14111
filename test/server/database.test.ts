test('CI has a database for the server’s tests', () => {
  const { CI, DATABASE_URL } = process.env
  if (!DATABASE_URL) process.stderr.write('Skipped the server’s tests: DATABASE_URL is not set.\n')
  expect({ skippedInCi: Boolean(CI) && !DATABASE_URL }).toEqual({ skippedInCi: false })
})
