import type { CSSProperties } from 'react';

/** Fills its parent. A browser lays such a box out by itself, without the page around it. */
export const ISOLATED: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  contain: 'size layout style',
};

/** Keeps the text node, which `textContent` would throw away with its layout. */
export function setText(element: Element | null | undefined, text: string): void {
  if (element?.firstChild) element.firstChild.nodeValue = text;
  else element?.append(text);
}
