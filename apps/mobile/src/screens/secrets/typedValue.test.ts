import { fromTyped, toTyped, TYPED_AT_MOST } from './typedValue'

test('carriage returns are visible in the field, and survive an edit', () => {
  const value = 'a\r\nb\r'
  expect(toTyped(value)).toBe('a␍\nb␍')
  expect(fromTyped('a␍\nb␍c', value)).toBe('a\r\nb\rc')
  expect(fromTyped('a\nb␍', value)).toBe('a\nb\r')
})

test('the sign itself stays a sign', () => {
  expect(toTyped('a␍')).toBe('a␍')
  expect(fromTyped('a␍b', 'a␍')).toBe('a␍b')
  expect(toTyped('a␍\r')).toBeNull()
})

test('a huge value is kept out of the field', () => {
  expect(toTyped('x'.repeat(TYPED_AT_MOST))).toHaveLength(TYPED_AT_MOST)
  expect(toTyped('x'.repeat(TYPED_AT_MOST + 1))).toBeNull()
})
