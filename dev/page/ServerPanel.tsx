import { useEffect, useState, type ReactNode } from 'react'
import { Section } from './controls'
import { SYNC_SERVER_PATH, TEST_SETUP_TOKEN } from './syncServer'

export function ServerPanel(): ReactNode {
  const [address, setAddress] = useState<string | null>()
  useEffect(() => {
    fetch(SYNC_SERVER_PATH)
      .then((answer) => answer.json())
      .then(setAddress, reportError)
  }, [])

  if (address === undefined) return null
  if (address === null) {
    return (
      <Section title="No sync server is running" hint="The MySQL database must exist already.">
        <pre className="card">DATABASE_URL=mysql://user:password@127.0.0.1/mortise npm run dev</pre>
      </Section>
    )
  }
  return (
    <>
      <Section title="Server address">
        <pre className="card">{address}</pre>
      </Section>
      <Section
        title="Test set-up token"
        hint="On one device, open Settings, Sync, Use your own server, First device. Then choose Pair another device, and enter its code on the other."
      >
        <pre className="card">{TEST_SETUP_TOKEN}</pre>
      </Section>
    </>
  )
}
