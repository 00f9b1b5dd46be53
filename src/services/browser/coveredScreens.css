/*
 * React Navigation hides a covered screen with `display: none`. FlashList then measures every row as 0 high
 * and mounts them all. An inactive tab gets only `z-index: -1`, which leaves it in the keyboard focus order.
 * `content-visibility` hides both, keeps their layout, and spares the browser from painting them.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
  /* A change to this inherited property would restyle every element of the screen. */
  pointer-events: auto;

  @supports not (content-visibility: hidden) {
    visibility: hidden;
  }
}
