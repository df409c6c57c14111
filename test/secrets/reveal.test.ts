import { createShop, spoil } from './shop'

test('an unreadable value reveals nothing, and the others still do', async () => {
  const shop = await createShop('A=1\nB=2')
  const { secrets, idOf } = shop.phone
  await spoil(shop, 'A')
  expect(secrets.reveal(idOf('A'))).toBeNull()
  expect(secrets.reveal(idOf('B')).value).toBe('2')
})
