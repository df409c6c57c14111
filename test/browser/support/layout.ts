import type { Insets } from '@mortise/dev/simulator/models'

/**
 * One line for each control that a thumb can't reach and each text that is cut off or overlapped.
 * It runs in the device's frame, so it can use nothing from outside itself.
 */
export function findLayoutFaults(insets: Insets): string[] {
  const TARGET = 44
  const SLACK = 1
  const CONTROLS =
    '[role=button], [role=tab], [role=radio], [role=checkbox], textarea, input:not([role=switch])'
  const faults: string[] = []

  const shown = (element: Element): boolean =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [role=status]')

  const scrolls = (style: CSSStyleDeclaration): boolean =>
    [style.overflowX, style.overflowY].includes('auto')

  function report(fault: string, element: Element): void {
    faults.push(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 50)}`)
  }

  function around(element: Element | null, test: (style: CSSStyleDeclaration) => boolean) {
    while (element && !test(getComputedStyle(element))) element = element.parentElement
    return element
  }

  function canBeTapped(control: Element): boolean {
    const box = control.getBoundingClientRect()
    const left = Math.max(box.left, insets.left)
    const right = Math.min(box.right, innerWidth - insets.right)
    const top = Math.max(box.top, insets.top)
    const bottom = Math.min(box.bottom, innerHeight - insets.bottom)
    if (Math.min(right - left, bottom - top) < TARGET - SLACK) return false
    return [0.5, 0.1, 0.9].some((down) => {
      const under = document.elementsFromPoint((left + right) / 2, top + (bottom - top) * down)
      return control.contains(under.find((each) => !each.closest('[role=status]')) ?? null)
    })
  }

  function canBeScrolledTo(control: Element): boolean {
    const parents: { element: Element; scrollLeft: number; scrollTop: number }[] = []
    for (let element = control.parentElement; element; element = element.parentElement)
      parents.push({ element, scrollLeft: element.scrollLeft, scrollTop: element.scrollTop })
    const putBack = ({ element, ...offsets }: (typeof parents)[number]) =>
      Object.assign(element, offsets)

    const reached = (['center', 'start'] as const).some((block) => {
      control.scrollIntoView({ block, inline: 'center' })
      // A script can also scroll what a finger can't.
      parents.filter(({ element }) => !scrolls(getComputedStyle(element))).forEach(putBack)
      return canBeTapped(control)
    })
    parents.forEach(putBack)
    return reached
  }

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect()
    const isBackdrop = width === innerWidth && height === innerHeight
    if (Math.min(width, height) < TARGET - SLACK) report('Too small', control)
    else if (!isBackdrop && !canBeTapped(control) && !canBeScrolledTo(control))
      report('Out of reach', control)
  }

  const texts = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((text) => text.textContent !== '' && shown(text))
    .map((text) => ({
      text,
      box: text.getBoundingClientRect(),
      layer: around(text, scrolls),
    }))

  for (const [index, { text, box, layer }] of texts.entries()) {
    const { overflowX, textOverflow } = getComputedStyle(text)
    const spills = text.scrollWidth > text.clientWidth + SLACK && textOverflow !== 'ellipsis'
    const squashed = text.scrollHeight > text.clientHeight * 1.3 && overflowX === 'visible'
    const frame = around(text.parentElement, (style) => style.overflowX !== 'visible')!
    const edges = frame.getBoundingClientRect()
    const outside =
      getComputedStyle(frame).overflowX !== 'auto' &&
      (box.left < Math.max(edges.left, insets.left) - SLACK ||
        box.right > Math.min(edges.right, innerWidth - insets.right) + SLACK)
    if (spills || squashed || outside) report('Cut off', text)

    const overlapped = texts
      .slice(0, index)
      .some(
        (other) =>
          other.layer === layer &&
          Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > SLACK &&
          Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > SLACK,
      )
    if (overlapped) report('Overlapped', text)
  }

  return faults
}
