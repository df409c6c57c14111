import { execFile } from 'node:child_process'
import { checkServer, signIn, vaultForSignIn } from '@mortise/core/server/enrol'
import { offerPairing, redeemPairing } from '@mortise/core/server/pairing'
import { createServerStore } from '@mortise/core/server/store'
import { firstDevice, newCommit, ports, pullAll, setupToken } from './clients'
import { describeServer, until, untilBlocked } from './harness'
import { createScratchDatabase } from './scratchDatabase'
import { spawnServer } from './serverProcess'

describeServer('operating the server', (site) => {
  function run(program, words, settings = {}) {
    const env = { ...process.env, DATABASE_URL: site.database.url, ...settings }
    const argv = ['--import', 'tsx', require.resolve(`@mortise/server/${program}`), ...words]
    return new Promise((resolve) =>
      execFile(process.execPath, argv, { env }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, output: stdout + stderr }),
      ),
    )
  }

  test('it won’t start without a set-up token', async () => {
    expect(await run('main', [], { SETUP_TOKEN: '' })).toEqual({
      code: 1,
      output: expect.stringContaining('SETUP_TOKEN must be'),
    })
  })

  test('several instances can start at once on an empty database', async () => {
    const empty = await createScratchDatabase(site.database.url)
    try {
      const servers = await Promise.all(
        Array.from({ length: 5 }, () => site.start({ DATABASE_URL: empty.url })),
      )
      await Promise.all(servers.map(({ address }) => firstDevice(address)))
      await Promise.all(servers.map((server) => server.stop()))
      expect(await empty.query('select id from vaults')).toHaveLength(5)
    } finally {
      await empty.drop()
    }
  })

  test('it leaves another application’s database alone', async () => {
    const taken = await createScratchDatabase(site.database.url)
    try {
      await taken.query('create table devices (serial int primary key)')
      await expect(site.start({ DATABASE_URL: taken.url })).rejects.toThrow('of its own')
      expect(await taken.query('show tables')).toHaveLength(1)
    } finally {
      await taken.drop()
    }
  })

  test('an option that the driver refuses is blamed on its setting', async () => {
    const url = new URL(site.database.url)
    url.searchParams.set('ssl', 'true')
    await expect(site.start({ DATABASE_URL: url.href })).rejects.toThrow('DATABASE_URL')
  })

  test('a migration that was killed is finished by the next start', async () => {
    await site.database.query('drop table invitations')
    await site.database.query('delete from kysely_migration')
    await site.start()
    expect(await site.database.query('select * from invitations')).toEqual([])
  })

  test('the health check follows the database, and devices are told to retry', async () => {
    const { store } = await firstDevice(site.address)
    await site.database.query('rename table vaults to away')
    await expect(checkServer(ports, site.address)).rejects.toMatchObject({ code: 'unavailable' })
    await expect(store.status()).rejects.toMatchObject({ failure: 'busy', retryAfterMs: 5000 })
    await site.database.query('rename table away to vaults')
    expect(await checkServer(ports, site.address)).toBe(site.address)
  })

  test('SIGTERM lets a push that is under way finish', async () => {
    const server = await spawnServer({ DATABASE_URL: site.database.url, SETUP_TOKEN: setupToken })
    try {
      const { store } = await firstDevice(server.address)
      await site.database.query('begin')
      await site.database.query('select id from vaults for update')
      const push = store.push([newCommit()], [])
      await untilBlocked(site.database, 1)

      const exit = server.end('SIGTERM')
      await until(async () => !(await checkServer(ports, server.address).catch(() => null)))
      await site.database.query('rollback')
      await expect(push).resolves.toBeUndefined()
      expect(await exit).toBe(0)
    } finally {
      await server.end('SIGKILL')
    }
  })

  test('a reset revokes a vault’s devices and codes, and its token signs in once', async () => {
    const { address } = site
    const [lost, neighbour] = [await firstDevice(address), await firstDevice(address)]
    const commit = newCommit()
    await lost.store.push([commit], [])
    const { code } = await offerPairing(ports, lost.link, lost)
    const { account } = await lost.store.status()
    expect((await run('admin', ['list'])).output).toMatch(new RegExp(`${account} .* 1 +0.0 MB`))

    const { output } = await run('admin', ['reset', account])
    await expect(lost.store.status()).rejects.toMatchObject({ failure: 'revoked' })
    await expect(redeemPairing(ports, { address, code })).rejects.toMatchObject({
      code: 'badPairingCode',
    })
    expect((await neighbour.store.status()).header).toEqual(neighbour.header)

    const signInToken = output.trim().split('\n').at(-1).toLowerCase()
    const input = { address, signInToken }
    expect(await vaultForSignIn(ports, input)).toEqual(lost.header)
    const link = await signIn(ports, input)
    expect((await pullAll(createServerStore(ports, link))).ids).toEqual([commit.id])
    for (const use of [vaultForSignIn, signIn])
      await expect(use(ports, input)).rejects.toMatchObject({ code: 'badSignInToken' })
  })

  test.each([
    [['reset', 'nope'], 'no vault with that id'],
    [['reset', '“nope”'], 'Usage'],
  ])('the operator’s command %j fails with the cause', async (words, cause) => {
    expect(await run('admin', words)).toEqual({ code: 1, output: expect.stringContaining(cause) })
  })
})
