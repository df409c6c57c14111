import { setImmediate as settle } from 'node:timers/promises'
import { createPresence } from '@mortise/dev/standIns/signals'
import { createCamera } from '@mortise/mobile/src/native/files/camera'
import { createDisk } from '@mortise/mobile/src/native/files/disk'
import { createImages } from '@mortise/mobile/src/native/files/images'
import { safeFileName, toPath, toPdfUri, toUri } from '@mortise/mobile/src/native/files/paths'
import { createPickers } from '@mortise/mobile/src/native/files/pickers'
import { createScratch } from '@mortise/mobile/src/native/files/scratch'
import { createSharing } from '@mortise/mobile/src/native/files/sharing'
import { nodeCrypto } from '@mortise/node/crypto'
import { utf8 } from '../contracts/bytes'
import { diskContract, scratchContract } from '../contracts/disk'
import { filesUnder, temporaryFolders } from '../contracts/folders'
import { createSandbox } from './sandbox'

const newFolder = temporaryFolders()

function launch(system = 'ios', root = newFolder()) {
  const sandbox = createSandbox(root)
  const reportError = jest.fn()
  const scratch = createScratch(sandbox.files, {
    crypto: nodeCrypto,
    device: { system },
    reportError,
  })
  const onDisk = () => filesUnder(root)
  return { ...sandbox, root, scratch, reportError, onDisk, disk: createDisk(sandbox.files) }
}

const contents = (files) =>
  Promise.all(files.map(async (file) => [file.name, String(await file.read(0, file.size))]))

describe('disk', () => {
  diskContract(() => launch().disk)

  test.each([
    'write failed: ENOSPC (No space left on device)',
    'Error Domain=NSCocoaErrorDomain Code=640',
  ])('keeps the old file and no part of the new after "%s"', async (message) => {
    const { disk, blobFs, onDisk } = launch()
    await disk.write('chunks/0', utf8('old'))
    const { appendFile } = blobFs
    blobFs.appendFile = (...parts) =>
      appendFile(...parts).then(() => Promise.reject(new Error(message)))
    await expect(disk.write('chunks/0', utf8('new'))).rejects.toMatchObject({ code: 'diskFull' })
    expect([onDisk(), String(await disk.read('chunks/0'))]).toEqual([
      ['Documents/vault/chunks/0'],
      'old',
    ])
  })

  test('drops a write that a kill cut short', async () => {
    const { root, leave } = launch()
    leave('Documents/unfinished/1-0')
    const { disk, onDisk } = launch('ios', root)
    await disk.write('chunks/0', utf8('new'))
    expect(onDisk()).toEqual(['Documents/vault/chunks/0'])
  })

  test('doesn’t take a failed read for an absent file, nor repeat its path', async () => {
    const { disk, blobFs } = launch()
    await disk.write('chunks/0', utf8('old'))
    blobFs.readFile = (path) => Promise.reject(new Error(`EIO: ${path}`))
    await expect(disk.read('chunks/0')).rejects.toMatchObject({
      code: 'storage',
      message: expect.not.stringContaining('chunks'),
    })
  })
})

describe('scratch', () => {
  scratchContract(() => {
    const { scratch, onDisk } = launch()
    return { scratch, count: () => onDisk().length }
  })

  test.each([
    ['ios', ['tmp/A1.jpg', 'tmp/app-Inbox/key.p12']],
    ['android', ['Caches/rn_image_picker_lib_temp_1.jpg', 'Caches/expo-sharing/1/key.p8']],
  ])('after a kill on %s, sweeps every library’s copies and nothing else', async (system, own) => {
    const killed = launch(system)
    await killed.scratch.create('open.pdf')
    const common = ['Camera', 'DocumentPicker', 'ImageManipulator'].map(
      (name) => `Caches/${name}/1`,
    )
    for (const path of [...own, ...common, 'Caches/CloudUploads/1']) killed.leave(path)
    const { scratch, onDisk } = launch(system, killed.root)
    await scratch.sweep([])
    expect(onDisk()).toEqual(['Caches/CloudUploads/1'])
  })

  test('sweeps the rest when one file won’t go, and reports it', async () => {
    const { scratch, blobFs, leave, onDisk, reportError } = launch()
    for (const name of ['a', 'b', 'c']) leave(`tmp/${name}`)
    const { unlink } = blobFs
    blobFs.unlink = (path) =>
      path.endsWith('/a') ? Promise.reject(new Error('EPERM')) : unlink(path)
    await scratch.sweep([])
    expect([onDisk(), reportError.mock.calls.length]).toEqual([['tmp/a'], 1])
  })

  test('a lock at any step of a pick loses no file', async () => {
    const { scratch, blobFs, leave } = launch()
    const { stat } = blobFs
    blobFs.stat = (path) => scratch.sweep([]).then(() => stat(path))
    const files = await scratch.receive(async () => {
      const copies = ['a', 'b'].map((name) => ({ name, uri: leave(`tmp/${name}`, name) }))
      await scratch.sweep([])
      return copies
    })
    expect(await contents(files)).toEqual([
      ['a', 'a'],
      ['b', 'b'],
    ])
  })

  test('a picker that stays open spares no other file', async () => {
    const { scratch, onDisk } = launch()
    scratch.receive(() => new Promise(() => {}))
    await scratch.create('open.pdf')
    await scratch.sweep([])
    expect(onDisk()).toEqual([])
  })

  test('a pick that fails half way leaves nothing', async () => {
    const { scratch, leave, onDisk } = launch()
    const uris = [leave('tmp/a'), `${leave('tmp/b')}-gone`]
    await expect(
      scratch.receive(async () => uris.map((uri) => ({ uri, name: 'x' }))),
    ).rejects.toMatchObject({ code: 'storage' })
    expect(onDisk()).toEqual([])
  })

  test.each([
    ['.env.production', '.env.production'],
    ['AuthKey (1) é 🔑.p8', 'AuthKey (1) é 🔑.p8'],
    ['../a\\b\n\ud83d.pdf', '.._a_b__.pdf'],
    [`${'x'.repeat(300)}.tar.gz`, `${'x'.repeat(248)}.tar.gz`],
    ['..', 'file'],
  ])('keeps what it can of name %#', (name, safe) => {
    expect(safeFileName(name)).toBe(safe)
  })
})

test.each(['/50% off é.pdf', '/a%20b.pdf', '/%25.pdf'])('the PDF view finds %s', (path) => {
  expect(decodeURIComponent(toPath(toPdfUri(toUri(path), 'ios')))).toBe(path)
  expect(toPath(toPdfUri(toUri(path), 'android'))).toBe(path)
})

describe('pickers and the scanner', () => {
  test('a picked document has its own name, and its last copy goes on release', async () => {
    const { scratch, leave, onDisk } = launch()
    leave('tmp/app-Inbox/50% off.env')
    const assets = [{ uri: leave('Caches/DocumentPicker/1 é.env', 'A=1'), name: '50% off.env' }]
    const pickers = createPickers({ getDocumentAsync: async () => ({ assets }) }, scratch.receive)
    const files = await pickers.documents({ multiple: true })
    expect(await contents(files)).toEqual([['50% off.env', 'A=1']])
    await files[0].release()
    expect(onDisk()).toEqual([])
  })

  test('a dismissed picker gives nothing, and a failed one says so', async () => {
    const answers = [{ didCancel: true }, { errorCode: 'others' }]
    const modules = {
      getDocumentAsync: async () => ({ canceled: true, assets: null }),
      launchImageLibrary: async () => answers.shift(),
    }
    const { documents, photos } = createPickers(modules, launch().scratch.receive)
    expect([await documents({}), await photos({})]).toEqual([[], []])
    await expect(photos({})).rejects.toMatchObject({ code: 'unreadable' })
  })

  test('photos and pages get names that a person can read', async () => {
    const { scratch, leave } = launch()
    const fileName = '0F8FAD5B-D9CB-469F-A165-70867728950E.png'
    const launchImageLibrary = async () => ({
      assets: [{ uri: leave(`tmp/${fileName}`), fileName }],
    })
    const scanner = {
      isSupported: true,
      scan: async () => [leave('tmp/1.jpg'), leave('tmp/2.jpg')],
    }
    const photos = await createPickers({ launchImageLibrary }, scratch.receive).photos({})
    const pages = await createCamera({}, scanner, scratch.receive).scanPages()
    expect([...photos, ...pages].map(({ name }) => name)).toEqual([
      'Photo 1.png',
      'Page 1.jpg',
      'Page 2.jpg',
    ])
    expect(createCamera({}, null, scratch.receive).scanPages).toBeNull()
  })
})

describe('images', () => {
  async function edit([width, height], options) {
    const { scratch, leave } = launch()
    const [steps, release] = [[], jest.fn()]
    const saveAsync = async () => ({ uri: leave('Caches/ImageManipulator/1.jpg') })
    const step = (values) => steps.push(Object.values(values)) && context
    const context = {
      crop: step,
      resize: step,
      release,
      renderAsync: async () => ({ width, height, release, saveAsync }),
    }
    const images = createImages(
      { ImageManipulator: { manipulate: () => context }, SaveFormat: {} },
      scratch.receive,
    )
    const { name } = await images.toJpeg({ name: 'IMG.HEIC' }, options)
    return { steps, name, released: release.mock.calls.length }
  }

  test.each([
    [
      'scales down',
      [4000, 3000],
      undefined,
      [
        [0, 0, 4000, 3000],
        [1000, 750],
      ],
    ],
    [
      'never scales up',
      [400, 300],
      undefined,
      [
        [0, 0, 400, 300],
        [400, 300],
      ],
    ],
    [
      'crops inside the image',
      [101, 101],
      { x: 0.5, y: 1, width: 0.5, height: 0 },
      [
        [51, 100, 50, 1],
        [50, 1],
      ],
    ],
  ])('%s', async (_, size, crop, steps) => {
    expect(await edit(size, { maxSide: 1000, crop })).toEqual({
      steps,
      name: 'IMG.jpg',
      released: 3,
    })
  })
})

describe('sharing', () => {
  function sharingWith(payloads, scratch) {
    const incoming = {
      getSharedPayloads: () => payloads,
      getResolvedSharedPayloadsAsync: jest.fn(async () => payloads),
      clearSharedPayloads: () => (payloads = []),
    }
    return { incoming, ...createSharing({ incoming }, scratch.receive, createPresence()) }
  }

  test('hands a shared file over once', async () => {
    const { scratch, leave } = launch('android')
    const contentUri = leave('Caches/expo-sharing/1/my key.p8', 'key').replace('file:///', 'file:/')
    const { takeIncoming } = sharingWith(
      [{ shareType: 'file', contentUri, originalName: 'my key.p8' }],
      scratch,
    )
    const taken = await Promise.all([takeIncoming(), takeIncoming()])
    expect(await contents(taken.flat())).toEqual([['my key.p8', 'key']])
    expect(await takeIncoming()).toEqual([])
  })

  test('never has a shared address requested', async () => {
    const { scratch, leave } = launch()
    const payloads = [
      { shareType: 'url', value: 'https://example.invalid' },
      { shareType: 'file', value: leave('Group/1/my key.p8', 'key') },
    ]
    const { takeIncoming, incoming } = sharingWith(payloads, scratch)
    expect(await contents(await takeIncoming())).toEqual([['my key.p8', 'key']])
    expect(incoming.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled()
  })

  test('isn’t done until the user is back from the app they chose', async () => {
    const [presence, done] = [createPresence(), jest.fn()]
    const share = { open: async () => ({ success: true }) }
    presence.set('background')
    createSharing({ share }, null, presence).shareFile({}).then(done)
    await settle()
    expect(done).not.toHaveBeenCalled()
    presence.set('active')
    await settle()
    expect(done).toHaveBeenCalledWith(true)
  })
})
